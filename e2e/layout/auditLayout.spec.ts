import { expect, test, type Page } from '@playwright/test';

import { DEVICES } from '../support/display';
import { openApp } from '../support/openApp';
import { auditLayout } from './auditLayout';

const OPTIONS = {
  minFontSize: 12,
  minTouchTargetSize: 44,
  safeAreaInsets: { top: 20, bottom: 20 },
};

const STYLES = `
  body { margin: 0; height: 100vh; padding: 20px 0; box-sizing: border-box; overflow: clip; }
  body, button, input { font: 16px/22px sans-serif; overflow-wrap: break-word; }
  button, input { display: block; min-width: 44px; min-height: 44px; }
  .list { height: 100%; overflow: hidden auto; }
  .floating { position: absolute; left: 0; bottom: 20px; }
`;

const TITLE = 'Museu Nacional do Azulejo';
const SPACER = '<div style="height: 1000px"></div>';

const BROKEN_FIXTURES = [
  {
    title: 'text cut off by a fixed height',
    ruleName: 'clipped',
    html: `<div style="width: 100px; height: 22px; overflow: hidden">${TITLE}</div>`,
  },
  {
    title: 'a label that spills out of its button',
    ruleName: 'clipped',
    html: `<div role="button" style="width: 90px; height: 44px">${TITLE}</div>`,
  },
  {
    title: 'text below a screen that does not scroll',
    ruleName: 'clipped',
    html: `${SPACER}<div>${TITLE}</div>`,
  },
  {
    title: 'centred content that overflows above the scroll origin',
    ruleName: 'clipped',
    html: `<div class="list" style="display: flex; align-items: center">
      <div>${TITLE}${SPACER}</div></div>`,
  },
  {
    title: 'a list that extends below the window',
    ruleName: 'clipped',
    html: `<div class="list" style="height: 800px">${SPACER}<div>${TITLE}</div></div>`,
  },
  {
    title: 'an ellipsis on one line',
    ruleName: 'truncated',
    html: `<div style="width: 100px; overflow: hidden; white-space: nowrap;
      text-overflow: ellipsis">${TITLE}</div>`,
  },
  {
    title: 'a line clamp',
    ruleName: 'truncated',
    html: `<div style="width: 80px; overflow: hidden; display: -webkit-box;
      -webkit-box-orient: vertical; -webkit-line-clamp: 2">${TITLE}</div>`,
  },
  {
    title: 'a placeholder wider than its field',
    ruleName: 'truncated',
    html: `<input aria-label="Name" placeholder="${TITLE}" style="width: 100px">`,
  },
  {
    title: 'a multiline field that hides part of its text',
    ruleName: 'truncated',
    html: `<textarea aria-label="Note" style="height: 44px">${TITLE.repeat(9)}</textarea>`,
  },
  {
    title: 'an ordinary word split by a narrow column',
    ruleName: 'broken-word',
    html: '<div style="width: 50px">Restaurant</div>',
  },
  {
    title: 'text below the smallest scaled size',
    ruleName: 'unscaled',
    html: `<div style="font-size: 10px">${TITLE}</div>`,
  },
  {
    title: 'list rows positioned by stale heights',
    ruleName: 'overlap',
    html: `<div class="list" style="position: relative; width: 100px">
      <div style="position: absolute; top: 0">${TITLE}</div>
      <div style="position: absolute; top: 22px">${TITLE}</div>${SPACER}</div>`,
  },
  {
    title: 'overlapping text in the middle of a long screen',
    ruleName: 'overlap',
    html: `<div class="list">${SPACER}<div style="height: 0">${TITLE}</div>
      <div>${TITLE}</div>${SPACER}</div>`,
  },
  {
    title: 'a floating button over the last row',
    ruleName: 'overlap',
    html: `<div class="list">${SPACER.repeat(10)}<div>${TITLE}</div></div>
      <button class="floating">Add</button>`,
  },
  {
    title: 'a row wider than the window',
    ruleName: 'horizontal-overflow',
    html: `<div style="white-space: nowrap">${TITLE} ${TITLE}</div>`,
  },
  {
    title: 'a button beneath the home indicator',
    ruleName: 'safe-area',
    html: '<button class="floating" style="bottom: 0">Retry</button>',
  },
  {
    title: 'a button below a container that does not scroll',
    ruleName: 'unreachable',
    html: `<div style="height: 100%; overflow: hidden">${SPACER}<button>Save</button></div>`,
  },
  {
    title: 'a button beneath a transparent view',
    ruleName: 'unreachable',
    html: '<button>Save</button><div style="position: absolute; inset: 0"></div>',
  },
  {
    title: 'a button 43 points high',
    ruleName: 'touch-target',
    html: '<div role="button" style="height: 43px">Save</div>',
  },
  {
    title: 'an icon button without a label',
    ruleName: 'unlabelled',
    html: '<button>\uF101</button>',
  },
  {
    title: 'a pressable without a role',
    ruleName: 'unlabelled',
    html: '<div tabindex="0">Save</div>',
  },
];

const VALID_FIXTURES = [
  {
    title: 'one long word that wraps',
    html: `<div>${'Donaudampfschifffahrt'.repeat(5)}</div>`,
  },
  {
    title: 'a button at the end of a scrolling screen',
    html: `<div class="list">${SPACER}<button>Save</button></div>`,
  },
  {
    title: 'chips that scroll sideways',
    html: `<div style="display: flex; overflow: auto hidden">
      ${'<button style="flex: none">Restaurant</button>'.repeat(9)}</div>`,
  },
  {
    title: 'a floating button over rows that scroll clear of it',
    html: `<div class="list">${`<div>${TITLE}</div>`.repeat(40)}<div style="height: 44px"></div>
      </div><button class="floating">Add</button>`,
  },
  {
    title: 'a dialog over a screen',
    html: `<button>Delete</button>
      <div aria-modal="true" style="position: absolute; inset: 30px 0"><button>Cancel</button></div>`,
  },
];

async function auditFixture(page: Page, html: string) {
  await page.setContent(`<!doctype html><style>${STYLES}</style>${html}`);
  return auditLayout(page, OPTIONS, 'fixture');
}

test.use({ viewport: DEVICES['small-phone'].viewport });

for (const { title, ruleName, html } of BROKEN_FIXTURES) {
  test(`the audit reports ${title}`, async ({ page }) => {
    const violations = await auditFixture(page, html);

    expect(violations).toContainEqual(expect.stringMatching(`^${ruleName}: `));
  });
}

for (const { title, html } of VALID_FIXTURES) {
  test(`the audit accepts ${title}`, async ({ page }) => {
    expect(await auditFixture(page, html)).toEqual([]);
  });
}

test('the audit reports a row of the real app that is given a fixed height', async ({ page }) => {
  await openApp(page, { seed: 'sample', textScale: 1.5 });
  await page.getByText('Arashiyama Bamboo Grove').waitFor();

  await page.addStyleTag({ content: '[aria-label^=Arashiyama] { height: 88px }' });

  expect(await auditLayout(page, OPTIONS, 'fixture')).toContain(
    'clipped: text "Park" does not fit its container',
  );
});
