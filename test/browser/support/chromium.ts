export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH,
  // No name but this machine's own resolves, so neither the page nor the browser can reach another host.
  args: [
    "--disable-gpu",
    "--disable-quic",
    // Chromium would otherwise start pages of its own for every test.
    "--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,SpareRendererForSitePerProcess,AimEnabled,LensOverlay,MediaRouter,PaintHolding,OptimizationHints,HttpsUpgrades,DestroyProfileOnBrowserClose,AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,NetworkTimeServiceQuerying",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    "--use-fake-device-for-media-stream",
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
  colorScheme: "dark",
  serviceWorkers: "block",
};
