<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,2 Q19,8 19,16 L12,16 Z M10,6 L10,16 L4,16 Z M3,18 L21,18 L18,22 L6,22 Z" />
</vector>
