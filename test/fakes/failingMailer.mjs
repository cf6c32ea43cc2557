export async function send() {
  throw new Error("The mailbox does not exist");
}
