<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@android:color/white" />
    <item android:width="64dp" android:height="64dp" android:gravity="center">
        <shape>
            <solid android:color="@color/primary" />
            <corners android:radius="16dp" />
        </shape>
    </item>
    <item android:width="108dp" android:height="108dp" android:gravity="center" android:drawable="@drawable/mark" />
</layer-list>
