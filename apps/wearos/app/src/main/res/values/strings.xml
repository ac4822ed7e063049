<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Tackwake</string>

    <string name="gps_ready">GPS ready</string>
    <string name="gps_searching">Finding GPS</string>
    <string name="gps_unavailable">No GPS</string>

    <string name="ready_length">%1$s minutes</string>
    <string name="ready_countdown">Countdown</string>
    <string name="ready_record">Record</string>
    <plurals name="ready_waiting_trips">
        <item quantity="one">%1$d trip waiting for the phone</item>
        <item quantity="other">%1$d trips waiting for the phone</item>
    </plurals>

    <string name="countdown_heading">To the start</string>
    <string name="countdown_race_gun">Race start</string>
    <string name="countdown_sync">Sync</string>
    <string name="countdown_undo">Undo</string>

    <string name="sailing_heading">Speed %1$s</string>
    <string name="sailing_totals">%1$s · %2$s</string>

    <string name="task_countdown">Counting down</string>
    <string name="task_recording">Recording</string>

    <string name="control_minus_minute">−1 minute</string>
    <string name="control_cancel">Hold to cancel</string>
    <string name="control_stop">Hold to stop</string>
    <string name="control_countdown">Hold for countdown</string>
    <string name="control_lock">Lock screen</string>
    <string name="control_unlock">Hold to unlock</string>

    <string name="settings_heading">Settings</string>
    <string name="settings_mute">Mute</string>
    <string name="settings_mute_detail">Still vibrates</string>
    <string name="settings_live_speed">Always-on speed</string>
    <string name="settings_live_speed_detail">Uses more battery</string>
    <string name="settings_notifications">Allow notifications to get back to a trip from the watch face.</string>
    <string name="settings_open">Open settings</string>

    <string name="location_heading">Location</string>
    <string name="location_set_up">Set up GPS</string>
    <string name="location_no_permission">Tackwake needs your precise location to show speed and record your track. The countdown works without it.</string>
    <string name="location_switched_off">Location is off. Turn it on to see speed and record your track.</string>
    <string name="location_no_receiver">This watch has no GPS of its own. Use it for the countdown and record on your phone.</string>
    <string name="location_allow">Allow</string>
    <string name="location_dismiss">Not now</string>

    <string name="warning_save">Not saving</string>
    <string name="warning_save_detail">The watch can’t save. Tackwake keeps trying. Free some storage and don’t restart the watch.</string>
    <string name="warning_location">No GPS, no track</string>
    <string name="warning_location_detail">Without GPS, nothing is recorded.</string>
    <string name="warning_discarded">No trip saved</string>
    <string name="warning_discarded_detail">The trip had no track. Wait for “GPS ready” before you record.</string>
    <string name="warning_voice">No German voice</string>
    <string name="warning_voice_detail">Add German under text-to-speech in the watch’s settings. Vibration and the horn still work.</string>

    <string name="channel_ongoing">Countdown and recording</string>
    <string name="channel_resume">Interruptions</string>
    <string name="notification_resume_title">Tackwake was interrupted</string>
    <string name="notification_resume_text">Open it to carry on. Your track so far is saved.</string>
</resources>
