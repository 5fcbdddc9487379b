import type { Provider } from '@/domain/account';

const TEST_LOGINS = ['one@example.test', 'two@example.test'];

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const page = (title: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
  main { max-width: 22rem; margin: 15vh auto; padding: 0 1.25rem; font: 1rem/1.5 system-ui; }
  button { display: block; width: 100%; min-height: 3rem; margin: 0.75rem 0; font: inherit; }
</style>
<main>${body}</main>
</html>`;

/** Posts the choice to its own address, query included. */
export function consentPage(provider: Provider): string {
  const title = `Test sign-in for ${provider === 'apple' ? 'Apple' : 'Google'}`;
  const buttons = TEST_LOGINS.map(
    (email) => `<button name="email" value="${email}">${email}</button>`,
  );
  return page(
    title,
    `<h1>${title}</h1><p>Choose a test account.</p>
    <form method="post">${buttons.join('')}<button name="cancel">Cancel</button></form>`,
  );
}

/** OpenID's `form_post` response mode. */
export function formPostPage(action: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escape(value)}">`,
  );
  return page(
    'Returning to Bapsnap',
    `<form method="post" action="${escape(action)}">${inputs.join('')}</form>
    <script>document.forms[0].submit()</script>`,
  );
}
