// An SmsSender that prints in the terminal.
export async function send(to, body) {
  console.log(`Text message to ${to}: ${body}`);
}
