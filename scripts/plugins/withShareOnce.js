// Android starts an app that is reopened from Recents with the intent that first started it. If that was a share,
// expo-sharing would offer it again at each such launch, so the activity turns it into a plain launch first.
const { withMainActivity } = require("expo/config-plugins");

const ANCHOR = "    super.onCreate(";
const GUARD = `    val reopened = savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (reopened && intent.action?.startsWith(android.content.Intent.ACTION_SEND) == true) intent.action = android.content.Intent.ACTION_MAIN
`;

module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (!contents.includes(ANCHOR))
      throw new Error("MainActivity has no call to super.onCreate to put the share guard before.");
    if (!contents.includes(GUARD)) activity.modResults.contents = contents.replace(ANCHOR, GUARD + ANCHOR);
    return activity;
  });
