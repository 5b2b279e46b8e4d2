import { connectMembers, createApprovedMember } from '@reencuentro/dev/testing/accounts';

import { getButton, getField, getTab, getText } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectNoAxeViolations } from './support/screen-checks';

const MAX_TAB_PRESS_COUNT = 40;
const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const KEYBOARD_HEIGHT = 290;

/** Presses Tab until `control` has the focus. */
async function moveFocusTo(control) {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(control, key) {
  await moveFocusTo(control);
  await control.page().keyboard.press(key);
}

/** Types as on a phone, whose browser shrinks the page and then reveals the focused field. */
async function typeOnScreenKeyboard(field, text) {
  const { width, height } = SMALL_PHONE.viewport;
  await field.page().setViewportSize({ width, height });
  await field.tap();
  await field.page().setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await field.pressSequentially(text);
  await expectUncovered(field);
}

async function expectUncovered(control) {
  await expect(control).toBeInViewport({ ratio: 0.5 });
  await control.click({ trial: true });
}

test('the keyboard operates the tab bar, a poll, a menu and a dialog', async ({
  server,
  openApp,
}) => {
  const member = await createApprovedMember(server);
  await member.call('POST', '/posts', {
    text: '¿Cuándo?',
    poll: { options: ['Sábado', 'Domingo'], durationDays: 1 },
  });
  const page = await openApp(member);
  await activateControl(getTab(page, 'Eventos'), 'Enter');
  await expect(page).toHaveURL('/events');
  await activateControl(getTab(page, 'Muro'), 'Space');

  const pollOption = page.getByRole('radio', { name: 'Domingo' });
  await activateControl(pollOption, 'Space');
  await expect(pollOption).toBeChecked();

  const menuButton = getButton(page, 'Opciones de la publicación');
  await activateControl(menuButton, 'Space');
  await moveFocusTo(getButton(page, 'Eliminar publicación'));
  await expectNoAxeViolations(page);
  await page.keyboard.press('Escape');
  await expect(menuButton).toBeFocused();

  await page.keyboard.press('Enter');
  await activateControl(getButton(page, 'Eliminar publicación'), 'Enter');
  await moveFocusTo(getButton(page, 'Cancelar'));
  await expectNoAxeViolations(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(menuButton).toBeFocused();

  await page.keyboard.press('Enter');
  await activateControl(getButton(page, 'Eliminar publicación'), 'Space');
  await activateControl(getButton(page, 'Eliminar'), 'Enter');
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('the keyboard fills in and submits a form with select sheets', async ({ openApp }) => {
  const page = await openApp(null);
  async function typeInto(label, text) {
    await moveFocusTo(getField(page, label));
    await page.keyboard.insertText(text);
  }

  await activateControl(getButton(page, 'Crear cuenta'), 'Enter');
  await typeInto('Nombre completo', 'Ana Pérez');
  await typeInto('Correo electrónico', 'ana@example.com');
  await typeInto('Contraseña', crypto.randomUUID());
  for (const [label, optionName, key] of [
    ['Año de egreso', '1998', 'Enter'],
    ['País', 'Perú', 'Space'],
  ]) {
    await activateControl(getButton(page, label), key);
    await typeInto('Buscar', optionName);
    await expectNoAxeViolations(page);
    await activateControl(page.getByRole('radio', { name: optionName }), key);
    await expect(getButton(page, `${label}: ${optionName}`)).toBeFocused();
  }
  await typeInto('Ciudad', 'Lima');
  await activateControl(getButton(page, 'Enviar solicitud'), 'Enter');
  await expect(getText(page, 'Solicitud en revisión')).toBeVisible();
});

test('the comment box and the mention suggestions stay above an on-screen keyboard', async ({
  server,
  openApp,
}) => {
  const member = await createApprovedMember(server);
  await connectMembers(member, await createApprovedMember(server, { fullName: 'Diego Lara' }));
  const post = await member.call('POST', '/posts', { text: 'Hola a todos.\n'.repeat(30) });
  const page = await openApp(member, `/posts/${post.id}`, SMALL_PHONE);
  await typeOnScreenKeyboard(
    getField(page, 'Escribe un comentario'),
    'Qué alegría volver a verlos a todos',
  );
  await expectUncovered(getButton(page, 'Enviar comentario'));

  await page.goto('/compose');
  await typeOnScreenKeyboard(getField(page, '¿Qué quieres compartir?'), 'Hola @Die');
  await expectUncovered(getButton(page, 'Mencionar a Diego Lara'));
  await expectUncovered(getButton(page, 'Publicar'));
});

test('the country search and the end of the registration form stay above an on-screen keyboard', async ({
  openApp,
}) => {
  const page = await openApp(null, '/register', SMALL_PHONE);
  await getButton(page, 'País').tap();
  await typeOnScreenKeyboard(page.getByRole('searchbox'), 'peru');
  await expectUncovered(page.getByRole('radio', { name: 'Perú' }));
  await page.getByRole('radio', { name: 'Perú' }).tap();

  const lastField = page.getByRole('textbox').last();
  await typeOnScreenKeyboard(lastField, '98-0412');
  await getButton(page, 'Enviar solicitud').evaluate((button) =>
    button.scrollIntoView({ block: 'end' }),
  );
  await expectUncovered(getButton(page, 'Enviar solicitud'));
  await expectUncovered(lastField);
});
