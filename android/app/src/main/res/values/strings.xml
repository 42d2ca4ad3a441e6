<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Pacepin</string>

    <string name="privacy_title">Your privacy in Pacepin</string>
    <string name="privacy_summary">Pacepin has no account and no server. Your workouts, photos and videos are handled on this device.</string>
    <string name="privacy_health_heading">Health data</string>
    <string name="privacy_health_body">Pacepin reads your workouts with their routes, distance, heart rate and calories. It uses them to list your workouts, find the photos you took along the way, and draw overlays. It never writes health data, and never sells it or uses it for ads.</string>
    <string name="privacy_media_heading">Photos and videos</string>
    <string name="privacy_media_body">Pacepin reads when and where they were taken. It changes a location only after you confirm, and you can undo the change.</string>
    <string name="privacy_sharing_heading">What leaves this device</string>
    <string name="privacy_sharing_body">Google Maps receives the area that a map shows. Google Play handles purchases. Crash reports go to Sentry without locations, file names, health values or media. Overlays and GPX files can show your route and workout data, and you decide who gets them.</string>
    <string name="privacy_control_heading">Your choices</string>
    <string name="privacy_control_body">You can withdraw access at any time in Health Connect and in Android settings. Unlocks, history and settings stay on this device, are never backed up, and are deleted when you uninstall Pacepin.</string>
    <string name="privacy_done">Done</string>
</resources>
