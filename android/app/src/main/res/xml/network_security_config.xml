<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- A plant's server often has a certificate from the plant's own authority. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
