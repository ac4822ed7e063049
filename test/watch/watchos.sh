#!/usr/bin/env bash
# Tests the platform-free Swift, and checks the syntax and format of the Swift that needs Apple's SDK.
set -euo pipefail
cd "$(dirname "$0")/../.."

for tool in swift swiftc swift-format; do
  if ! command -v "$tool" >/dev/null; then
    echo "$tool is not on PATH: the watchOS tests need a Swift 6 toolchain (see docs/watchos.md)." >&2
    exit 1
  fi
done

package_directory=apps/mobile
target_directory=$package_directory/targets/watch
module_directory=$package_directory/modules/watch-link/ios
scratch_directory=$PWD/.cache/swift
test_log=$scratch_directory/test.log
trip_file=.cache/watch-trips/watchos.trip

mkdir -p "$scratch_directory"
rm -f "$trip_file"
swift test -j 2 --package-path "$package_directory" --scratch-path "$scratch_directory" \
  -Xswiftc -warnings-as-errors 2>&1 | tee "$test_log"

if ! grep -Eq 'Executed [1-9][0-9]* tests?, with 0 failures' "$test_log"; then
  echo "swift test executed 0 tests." >&2
  exit 1
fi
if [[ ! -s $trip_file ]]; then
  echo "swift test did not write $trip_file." >&2
  exit 1
fi

find "$target_directory/App" "$module_directory" -name '*.swift' -exec swiftc -parse {} +
swift-format lint --strict --recursive \
  "$package_directory/Package.swift" "$package_directory/watch-tests" "$target_directory" "$module_directory"
echo "watchOS: core tests, syntax check and lint passed."
