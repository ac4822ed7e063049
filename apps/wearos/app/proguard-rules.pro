# An ongoing activity is serialised by reflection and read by the system under its class names.
-keep class androidx.wear.ongoing.** { *; }
-keep class androidx.versionedparcelable.** { *; }
