<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Pacepin</string>

    <string name="privacy_title">Your privacy in Pacepin</string>
    <string name="privacy_summary">Pacepin has no account and no server. Your workouts, photos and videos are never uploaded to us.</string>
    <string name="privacy_health_heading">Health data</string>
    <string name="privacy_health_body">With your permission, Pacepin reads workouts, routes, distance, energy and heart rate from Health Connect, to show them, match your photos and make the overlays and GPX files you ask for. It never writes health data or asks where you are now. Health data is never sold or used for advertising.</string>
    <string name="privacy_media_heading">Photos and videos</string>
    <string name="privacy_media_body">Matching and editing happen on this device. Pacepin changes a location only after you confirm it, and keeps the previous one so that you can undo. If your library syncs with a cloud service, changed locations and new files can sync too.</string>
    <string name="privacy_sharing_heading">What leaves this device</string>
    <string name="privacy_sharing_body">Google Maps receives the area on a map, your IP address, and device and usage details. Google Play handles payments. Crash reports can go to Sentry, which sees your IP address; they hold no coordinates, file names, photos, videos or health values. Overlays and GPX files can reveal where you were, when, and your workout data. They go only where you save or share them.</string>
    <string name="privacy_control_heading">Your choices</string>
    <string name="privacy_control_body">You can withdraw access at any time in Health Connect and in Android settings. Pacepin stores your settings, unlocks and history, which holds each corrected photo’s previous and new location. None of it is backed up or moved to a new device, and deleting Pacepin erases it.</string>
    <string name="privacy_done">Done</string>
</resources>
