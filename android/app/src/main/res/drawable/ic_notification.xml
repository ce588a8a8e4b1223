<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group android:translateX="-25" android:translateY="-25">
        <path
            android:name="roof"
            android:fillColor="#FFFFFF"
            android:pathData="M54,27 L61.5,32.5 V34.5 H46.5 V32.5 Z" />
        <path
            android:name="lamp"
            android:fillColor="#FFFFFF"
            android:pathData="M50.5,36 H57.5 V43 H50.5 Z" />
        <path
            android:name="beams"
            android:fillColor="#FFFFFF"
            android:pathData="M48,38 L31,33 V46 L48,41 Z M60,38 L77,33 V46 L60,41 Z" />
        <path
            android:name="tower"
            android:fillColor="#FFFFFF"
            android:pathData="M46,44.5 H62 V48 H59 L59.2,49.5 L48,55 L49,48 H46 Z M59.7,53 L60.5,59 L46.5,66 L47.5,59 Z M61,62.5 L62.5,73 L45.5,73 L45.9,70 Z" />
        <path
            android:name="sea"
            android:fillColor="#FFFFFF"
            android:pathData="M39,76.2 q3.75,-2.4 7.5,0 t7.5,0 t7.5,0 t7.5,0 v2.8 q-3.75,2.4 -7.5,0 t-7.5,0 t-7.5,0 t-7.5,0 Z" />
    </group>
</vector>
