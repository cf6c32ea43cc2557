// Patches MainActivity to normalize a share intent before expo-sharing reads it:
// - An activity reopened from Recents receives its original intent, which would deliver the same share again.
// - expo-sharing treats "text/plain" as inline text and drops EXTRA_STREAM, which would lose a shared text file.
const { withMainActivity } = require("expo/config-plugins");

const ON_CREATE = `    val reopened = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (reopened && intent.action?.startsWith(Intent.ACTION_SEND) == true) intent.action = Intent.ACTION_MAIN
    markTextFile(intent)
`;

const METHODS = `  private fun markTextFile(shared: Intent) {
    if (shared.type == "text/plain" && shared.hasExtra(Intent.EXTRA_STREAM)) shared.setType("application/octet-stream")
  }

  override fun onNewIntent(intent: Intent) {
    markTextFile(intent)
    super.onNewIntent(intent)
  }

`;

/** The code to insert, keyed by the anchor text that it precedes. */
const INSERTIONS = {
  "import android.os.Bundle": "import android.content.Intent\n",
  "  override fun onCreate(": METHODS,
  "    super.onCreate(": ON_CREATE,
};

module.exports = (config) =>
  withMainActivity(config, (activity) => {
    for (const [anchor, code] of Object.entries(INSERTIONS)) {
      const { contents } = activity.modResults;
      if (!contents.includes(anchor)) throw new Error(`Anchor "${anchor.trim()}" not found in MainActivity.`);
      if (!contents.includes(code)) activity.modResults.contents = contents.replace(anchor, code + anchor);
    }
    return activity;
  });
