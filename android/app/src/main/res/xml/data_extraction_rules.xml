<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- JOURNAL_DIRECTORY: the SQLite database and the photos. -->
        <include domain="file" path="journal" />
        <!-- AsyncStorage's database, which holds the settings. -->
        <include domain="database" path="RKStorage" />
    </device-transfer>
</data-extraction-rules>
