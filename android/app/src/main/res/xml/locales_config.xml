<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
  <locale android:name="af" />
  <locale android:name="ar" />
  <locale android:name="de" />
  <locale android:name="el" />
  <locale android:name="en" />
  <locale android:name="es" />
  <locale android:name="fr" />
  <locale android:name="hr" />
  <locale android:name="it" />
  <locale android:name="nl" />
  <locale android:name="pl" />
  <locale android:name="pt-BR" />
  <locale android:name="pt-PT" />
  <locale android:name="ru" />
  <locale android:name="uk" />
  <locale android:name="zh-Hans" />
</locale-config>
