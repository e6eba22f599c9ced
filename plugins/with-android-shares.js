const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Android hands an app the intent that first opened it whenever it is restored or reopened from Recents, and
// expo-sharing would take that for a new share.
const ON_CREATE = `    val isReopened = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    val isShare = intent.action == android.content.Intent.ACTION_SEND ||
      intent.action == android.content.Intent.ACTION_SEND_MULTIPLE ||
      intent.data?.host == "share" || intent.data?.host == "expo-sharing"
    if (isReopened && isShare) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    keepSharedWords(intent)`;

// expo-sharing passes on plain text or files, never both, and drops a subject and styled text. It does pass on any
// list of addresses, so the words join that list as a data: address, which services/shares/watch.ts reads.
const METHODS = `  override fun onNewIntent(intent: android.content.Intent) {
    keepSharedWords(intent)
    super.onNewIntent(intent)
  }

  @Suppress("DEPRECATION")
  private fun keepSharedWords(share: android.content.Intent) {
    val isSeveral = share.action == android.content.Intent.ACTION_SEND_MULTIPLE
    if (!isSeveral && share.action != android.content.Intent.ACTION_SEND) return
    fun extra(name: String): List<Any?> = share.extras?.get(name).let { it as? List<*> ?: listOf(it) }
    val texts = extra(android.content.Intent.EXTRA_TEXT).filterIsInstance<CharSequence>().filter { it.isNotBlank() }
    val isText = share.type == "text/plain" && texts.isNotEmpty()
    val files = if (isText) emptyList() else extra(android.content.Intent.EXTRA_STREAM).filterIsInstance<android.net.Uri>()
    // The subject of a bare file is only its name.
    val subjects = if (texts.isEmpty() && files.isNotEmpty()) emptyList() else extra(android.content.Intent.EXTRA_SUBJECT)
    val words = (subjects.filterIsInstance<CharSequence>() + texts).map {
      android.net.Uri.parse("data:text/plain," + android.net.Uri.encode(it.toString()))
    }
    share.action = android.content.Intent.ACTION_SEND_MULTIPLE
    share.putParcelableArrayListExtra(android.content.Intent.EXTRA_STREAM, ArrayList<android.net.Uri>(words + files))
  }`;

const ADDITIONS = [
  { tag: 'dayleaf-share-once', newSrc: ON_CREATE, anchor: /super\.onCreate\(/ },
  { tag: 'dayleaf-share-words', newSrc: METHODS, anchor: /override fun onCreate\(/ },
];

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = ADDITIONS.reduce(
      (src, addition) => CodeGenerator.mergeContents({ ...addition, src, comment: '    //', offset: 0 }).contents,
      mod.modResults.contents,
    );
    return mod;
  });
