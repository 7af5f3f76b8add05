<resources>
    <color name="background">#FAFBFC</color>
    <color name="primary">#2563EB</color>
    <color name="ic_launcher_background">#2563EB</color>
</resources>
