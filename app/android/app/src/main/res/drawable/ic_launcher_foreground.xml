<!-- Drawn by scripts/draw-app-icon.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="60" android:viewportHeight="60">
    <group android:translateX="30" android:translateY="30">
        <path android:pathData="M0,-11.2 L8.4,-6.35 L0,-1.5 L-8.4,-6.35 Z M-9.7,-4.1 L-1.3,0.75 L-1.3,10.45 L-9.7,5.6 Z M9.7,-4.1 L1.3,0.75 L1.3,10.45 L9.7,5.6 Z"
            android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="1.3" android:strokeLineJoin="round" />
    </group>
</vector>
