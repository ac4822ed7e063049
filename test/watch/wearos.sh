#!/usr/bin/env bash
# Compiles and tests the Wear OS core, then lints all Kotlin. The Android code is parsed, not type-checked.
# Needs kotlinc, java and ktlint on PATH, and junit4.jar, hamcrest.jar and gson.jar in JAR_DIRECTORY.
set -euo pipefail
cd "$(dirname "$0")/../.."

jar_directory=${JAR_DIRECTORY:-/usr/share/java}
source_directory=apps/wearos/core/src
output_directory=.cache/wearos

exit_with_error() {
  echo "$1" >&2
  exit 1
}

for program in kotlinc java ktlint; do
  command -v "$program" >/dev/null || exit_with_error "$program is not on PATH; see docs/wearos.md."
done
class_path=
for jar in "$jar_directory"/{junit4,hamcrest,gson}.jar; do
  [ -f "$jar" ] || exit_with_error "$jar is missing; set JAR_DIRECTORY, see docs/wearos.md."
  class_path+=${class_path:+:}$jar
done

rm -rf "$output_directory" .cache/watch-trips/wearos.trip
mkdir -p "$output_directory"
kotlinc -Werror -Xjdk-release=17 -language-version 2.2 -api-version 2.2 -classpath "$class_path" \
  -include-runtime -d "$output_directory/tests.jar" "$source_directory"

# JUnitCore does not discover tests, and exits with 0 when it runs none.
(cd "$source_directory/test/kotlin" && find app -name '*Test.kt') | sed 's/\.kt$//; s|/|.|g' | sort |
  xargs java -DrepositoryDirectory="$PWD" -classpath "$output_directory/tests.jar:$class_path" \
    org.junit.runner.JUnitCore | tee "$output_directory/junit.log"
grep -Eq '^OK \([1-9][0-9]* tests?\)' "$output_directory/junit.log" || exit_with_error "JUnit ran no tests."

ktlint --relative --editorconfig=apps/wearos/.editorconfig \
  'apps/wearos/**/*.kt' 'apps/wearos/**/*.kts' 'apps/mobile/modules/watch-link/android/**/*.kt' '!**/build/**'
