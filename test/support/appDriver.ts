import { expect } from '@playwright/test';

/** Operates the app as a user does. Screens lower in the stack stay in the DOM, so locators select visible ones. */
export function createAppDriver(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true });

  const app = {
    page,
    getByRole,
    getButton: (name) => getByRole('button', name),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getField: (label) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true }),
    pressButton: (name) => app.getButton(name).first().click(),
    pressDialogButton: (name) =>
      page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),
    selectOption: (name) => getByRole('radio', name).click(),
    openTab: (name) => getByRole('tab', name).click(),
    fillField: (label, text) => app.getField(label).fill(text),
    goBack: () => page.getByLabel(/back$/i).filter({ visible: true }).first().click(),

    /** Opens the preview with URL `parameters`, and passes Welcome on an installation without sample data. */
    async launch(parameters = {}) {
      await page.goto(`/?${new URLSearchParams(parameters)}`);
      if (!parameters.data) await app.pressButton('Continue without account');
      await expect(app.getButton('New concert')).toBeVisible();
    },

    async chooseVenue(name) {
      await app.pressButton('Choose a venue');
      await app.fillField('Venue or city', name);
      await app.pressButton(new RegExp(`^${name},`));
    },

    /** Ends on the new event's detail screen. */
    async addEvent({ artist = 'Juno Vale', venue = 'Harbour Hall', date = '2023-06-10', note = '' } = {}) {
      await app.pressButton('New concert');
      await app.fillField('Artist', artist);
      await app.getField('Artist').press('Enter');
      await app.fillField('Date', date);
      await app.chooseVenue(venue);
      await app.fillField('Note', note);
      await app.pressButton('Save');
      await expect(getByRole('heading', artist)).toBeVisible();
    },

    /** Ends on the list. */
    async addEvents(events) {
      for (const event of events) {
        await app.addEvent(event);
        await app.goBack();
      }
    },

    async swipeRow(name, direction) {
      const row = app.getButton(name).first();
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      const [startX, endX] = direction === 'right' ? [x + 30, x + width - 30] : [x + width - 30, x + 30];
      await app.dragPointer({ x: startX, y: y + height / 2 }, { x: endX, y: y + height / 2 });
    },

    async dragPointer(start, end) {
      await page.mouse.move(start.x, start.y);
      await page.mouse.down();
      await page.mouse.move(end.x, end.y, { steps: 12 });
      await page.mouse.up();
    },

    /** Opens the newest event with `title` through the search, so that it need not be on screen. */
    async openEvent(title) {
      await app.pressButton('Search');
      await app.fillField('Artist, venue, city, note…', title);
      await expect(app.getButton(/^Next up/)).toBeHidden();
      const rows = await app.getButton(new RegExp(`^${title},`)).all();
      const rowTops = await Promise.all(rows.map(async (row) => (await row.boundingBox()).y));
      await rows[rowTops.indexOf(Math.min(...rowTops.filter((top) => top > 0)))].click();
    },

    async chooseFiles(buttonName, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.pressButton(buttonName),
      ]);
      await fileChooser.setFiles(files);
    },

    async scrollDown(distance) {
      await page.mouse.move(8, 420);
      await page.mouse.wheel(0, distance);
    },
  };
  return app;
}
