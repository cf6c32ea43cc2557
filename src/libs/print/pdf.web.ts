/** Opens the browser's print dialog, which saves a PDF. expo-print would print the app's own page here. */
export async function handOverPdf(html: string, stem: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, title: stem, inert: true });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
