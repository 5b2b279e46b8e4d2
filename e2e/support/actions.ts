// Screens below the open one stay in the page, hidden, so these helpers match visible elements only.
import type { FileChooser, Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function getTab(page: Page, name: string | RegExp): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export async function confirmDialog(page: Page, confirmLabel: string): Promise<void> {
  await getButton(page.getByRole('dialog'), confirmLabel).click();
}

/** Picks an option of a `SelectField`, searching for it when the list has a search box. */
export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}(:|$)`)).click();
  const sheet = page.getByRole('dialog').last();
  await sheet.getByRole('radio').first().waitFor();
  if (await sheet.getByRole('searchbox').count())
    await sheet.getByRole('searchbox').fill(optionName);
  await sheet.getByRole('radio', { name: optionName, exact: true }).click();
}

/** From the sign-in screen. */
export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await getField(page, 'Correo electrónico').fill(email);
  await getField(page, 'Contraseña').fill(password);
  await getButton(page, 'Iniciar sesión').click();
}

/** From the welcome screen. */
export async function registerApplicant(
  page: Page,
  fullName: string,
  email: string,
): Promise<void> {
  await getButton(page, 'Crear cuenta').click();
  await getField(page, 'Nombre completo').fill(fullName);
  await getField(page, 'Correo electrónico').fill(email);
  await getField(page, 'Contraseña').fill(crypto.randomUUID());
  await selectOption(page, 'Año de egreso', '1998');
  await selectOption(page, 'País', 'Perú');
  await getField(page, 'Ciudad').fill('Lima');
  await getButton(page, 'Enviar solicitud').click();
}

/** Presses a button that opens the file picker and picks `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(files);
}
