<!-- Drawn by scripts/draw-app-icon.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="26" android:viewportHeight="26">
    <group android:translateX="13" android:translateY="13">
        <path android:pathData="M0,-11.2 L8.4,-6.35 L0,-1.5 L-8.4,-6.35 Z M-9.7,-4.1 L-1.3,0.75 L-1.3,10.45 L-9.7,5.6 Z M9.7,-4.1 L1.3,0.75 L1.3,10.45 L9.7,5.6 Z"
            android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="1.3" android:strokeLineJoin="round" />
    </group>
</vector>
