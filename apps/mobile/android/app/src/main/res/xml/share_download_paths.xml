<!-- Overrides the resource of react-native-share, whose provider serves only the cache directory. -->
<paths>
  <cache-path name="cache" path="/" />
  <files-path name="stored" path="stored/" />
</paths>
