import { expect, test } from '@playwright/test';

import { clickButton, createVault, openTab } from './support';

const PAN_STEP_COUNT = 12;
const MAX_DRAG_STEP = 40;
const DRAG_TOLERANCE = 6;
const GESTURE_TIMEOUT_MS = 90_000;
const AUTOSCROLL_LIST = Array.from({ length: 52 }, (_, index) => `Todo ${index}`);
const LONG_LIST = AUTOSCROLL_LIST.slice(0, 20);

test.use({ hasTouch: true });

function getByLabel(page, label) {
    return page.getByLabel(label, { exact: true });
}

/** Waits until the element has stopped moving and accepts pointer events. */
async function getCenter(locator) {
    await locator.hover({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

function createMousePointer({ mouse }) {
    return {
        press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
        move: ({ x, y }) => mouse.move(x, y),
        release: () => mouse.up(),
    };
}

async function createTouchPointer(page) {
    const client = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
        client.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
        press: (point) => sendTouch('touchStart', [point]),
        move: (point) => sendTouch('touchMove', [point]),
        release: () => sendTouch('touchEnd', []),
    };
}

/** Presses the element with `label`. Each `moveBy` of the result takes one frame. */
async function startGesture(page, label, createPointer = createTouchPointer) {
    const pointer = await createPointer(page);
    let point = await getCenter(getByLabel(page, label));
    // In a browser, the list resets its drag state in an idle callback after its data changes.
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
    await pointer.press(point);

    async function moveBy({ x = 0, y = 0 }) {
        point = { x: point.x + x, y: point.y + y };
        await pointer.move(point);
        await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    return { moveBy, release: pointer.release };
}

async function performPan(page, label, { x = 0, y = 0 }, createPointer) {
    const gesture = await startGesture(page, label, createPointer);
    for (let step = 0; step < PAN_STEP_COUNT; step += 1) {
        await gesture.moveBy({ x: x / PAN_STEP_COUNT, y: y / PAN_STEP_COUNT });
    }
    await gesture.release();
}

async function getRowY(page, text) {
    return (await getByLabel(page, text).boundingBox()).y;
}

function moveRowToY(page, gesture, text, targetY) {
    return expect(async () => {
        const distance = targetY - (await getRowY(page, text));
        await gesture.moveBy({ y: Math.min(distance / 3, MAX_DRAG_STEP) });
        expect(Math.abs(distance)).toBeLessThan(DRAG_TOLERANCE);
    }).toPass({ intervals: [0], timeout: GESTURE_TIMEOUT_MS });
}

async function dragTodo(page, text, targetText, createPointer) {
    const gesture = await startGesture(page, `Reorder ${text}`, createPointer);
    await moveRowToY(page, gesture, text, await getRowY(page, targetText));
    await gesture.release();
}

async function scrollToTodo(page, text) {
    await page.getByRole('checkbox').first().hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(getByLabel(page, text)).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass({ timeout: GESTURE_TIMEOUT_MS });
}

async function addTodo(page, text) {
    await getByLabel(page, 'Add a todo').fill(text);
    await page.keyboard.press('Enter');
    await expect(getByLabel(page, text)).toBeAttached();
}

async function openTodos(page, texts) {
    await createVault(page);
    await openTab(page, 'Todo');
    for (const text of [...texts].reverse()) {
        await addTodo(page, text);
    }
}

function expectRows(page, expectedTexts) {
    const rows = page.getByRole('checkbox');
    return expect
        .poll(() => rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel)))
        .toEqual(expectedTexts);
}

for (const [pointerType, createPointer] of [
    ['mouse', createMousePointer],
    ['touch', createTouchPointer],
]) {
    test(`reorders with a ${pointerType} drag`, async ({ page }) => {
        await openTodos(page, ['Call', 'Pay', 'Scan', 'Write']);
        await dragTodo(page, 'Call', 'Scan', createPointer);
        await expectRows(page, ['Pay', 'Scan', 'Call', 'Write']);
    });

    test(`undoes a deletion by ${pointerType} swipe`, async ({ page }) => {
        await openTodos(page, ['Call', 'Pay', 'Scan']);
        await performPan(page, 'Edit Pay', { x: -180 }, createPointer);
        await expectRows(page, ['Call', 'Scan']);
        await clickButton(page, 'Undo');
        await expectRows(page, ['Call', 'Pay', 'Scan']);
    });
}

test('keeps an order dragged with completed todos hidden after a reload', async ({ page }) => {
    await openTodos(page, ['Call', 'Pay', 'Scan', 'Write']);
    await getByLabel(page, 'Pay').click();
    await clickButton(page, 'Hide');
    await dragTodo(page, 'Write', 'Call');
    await expectRows(page, ['Write', 'Call', 'Scan']);

    await page.reload();
    await openTab(page, 'Todo');
    await clickButton(page, 'Show');
    await getByLabel(page, 'Pay').click();
    await expectRows(page, ['Write', 'Call', 'Pay', 'Scan']);
});

test('keeps a todo after a short swipe', async ({ page }) => {
    await openTodos(page, ['Call', 'Pay']);
    await performPan(page, 'Edit Call', { x: -48 });
    await getByLabel(page, 'Call').click();
    await expectRows(page, ['Pay', 'Call']);
});

test('accepts input after a tap on a drag handle', async ({ page }) => {
    await openTodos(page, ['Call', 'Pay']);
    await getByLabel(page, 'Reorder Call').tap();
    await getByLabel(page, 'Pay').tap();
    await expect(getByLabel(page, 'Pay')).toBeChecked();
});

test('scrolls with a vertical pan on a row', async ({ page }) => {
    await openTodos(page, LONG_LIST);
    await performPan(page, 'Edit Todo 8', { y: -300 });
    await expect(getByLabel(page, 'Todo 0')).not.toBeInViewport();
});

test('reorders in a scrolled list', async ({ page }) => {
    await openTodos(page, LONG_LIST);
    await scrollToTodo(page, 'Todo 19');
    await dragTodo(page, 'Todo 19', 'Todo 17');
    await expectRows(page, [...LONG_LIST.slice(0, 17), 'Todo 19', 'Todo 17', 'Todo 18']);
    await dragTodo(page, 'Todo 17', 'Todo 18');
    await expectRows(page, [...LONG_LIST.slice(0, 17), 'Todo 19', 'Todo 18', 'Todo 17']);
});

test('keeps the scroll position during a drag in a scrolled list', async ({ page }) => {
    await openTodos(page, LONG_LIST);
    await scrollToTodo(page, 'Todo 19');
    const { y } = await getCenter(getByLabel(page, 'Todo 19'));
    await dragTodo(page, 'Todo 14', 'Todo 15');
    expect((await getCenter(getByLabel(page, 'Todo 19'))).y).toBe(y);
});

test('scrolls a long list while a dragged row is held at its edge', async ({ page }) => {
    await openTodos(page, AUTOSCROLL_LIST);
    const gesture = await startGesture(page, 'Reorder Todo 9');
    await moveRowToY(page, gesture, 'Todo 9', 722);
    await expect(getByLabel(page, 'Todo 36')).toBeInViewport({ timeout: GESTURE_TIMEOUT_MS });
    await expect(getByLabel(page, 'Todo 9')).toBeInViewport();
});

test('keeps the focus in the add field for the next todo', async ({ page }) => {
    await openTodos(page, ['Call']);
    await page.keyboard.type('Pay');
    await page.keyboard.press('Enter');
    await expectRows(page, ['Pay', 'Call']);
});

test('scrolls to a new todo', async ({ page }) => {
    await openTodos(page, LONG_LIST);
    await scrollToTodo(page, 'Todo 19');
    await addTodo(page, 'Call');
    await expect(getByLabel(page, 'Call')).toBeInViewport();
});

test('starts an edit with the cursor at the end of the text', async ({ page }) => {
    await openTodos(page, ['Call']);
    await clickButton(page, 'Edit Call');
    await expect(getByLabel(page, 'Todo text')).toBeFocused();
    await page.keyboard.type(' Mia');
    await page.keyboard.press('Enter');
    await expectRows(page, ['Call Mia']);
});

test('keeps the edited row visible when the viewport shrinks', async ({ page }) => {
    await openTodos(page, LONG_LIST.slice(0, 10));
    await clickButton(page, 'Edit Todo 9');
    await page.setViewportSize({ width: 390, height: 480 });
    await expect(getByLabel(page, 'Todo text')).toBeInViewport({ ratio: 1 });
});
