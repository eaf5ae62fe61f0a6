/** Types into the ticket form's fields, in any language, and asks for the check. */
export async function checkTicket(page, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByTestId(`ticket-${name}`).fill(text);
  }
  await page.getByTestId('check-ticket').click();
}
