// A Mailer that prints in the terminal.
export async function send(to, subject) {
  console.log(`E-mail to ${to}: ${subject}`);
}
