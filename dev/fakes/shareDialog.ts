import { BACKDROP_COLOR, PALETTES } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

const colors = PALETTES.dark;

const STYLES = `
  .share-dialog { box-sizing: border-box; display: flex; flex-direction: column; gap: 12px; width: 100%; max-width: 860px;
    max-height: 94%; margin: auto auto 0; padding: 16px; border: 1px solid ${colors.border}; border-bottom: 0;
    border-radius: 28px 28px 0 0; background: ${colors.surface}; color: ${colors.textPrimary};
    font: 14px/1.4 ${FONT_FAMILIES.text}, sans-serif; outline: 0; }
  .share-dialog::backdrop { background: ${BACKDROP_COLOR}; }
  .share-dialog header { padding: 0 4px; overflow-wrap: anywhere; }
  .share-dialog small { display: block; font-size: 12px; color: ${colors.textSecondary}; }
  .share-dialog iframe { width: 100%; height: 100vh; min-height: 0; border: 0; border-radius: 14px; background: #fff; }
  .share-dialog video { width: 100%; min-height: 0; border-radius: 14px; background: #000; }
  .share-dialog pre { margin: 0; padding: 16px; overflow: auto; border-radius: 14px; background: ${colors.background};
    font: 13px/1.6 ui-monospace, monospace; white-space: pre-wrap; overflow-wrap: anywhere; }
  .share-dialog footer { display: flex; gap: 8px; }
  .share-dialog footer > * { flex: 1; padding: 14px; border: 0; border-radius: 999px; background: ${colors.accentFill};
    color: ${colors.onAccent}; font: 15px/20px ${FONT_FAMILIES.textStrong}, sans-serif; text-align: center;
    text-decoration: none; cursor: pointer; }
  .share-dialog footer > :first-child { background: ${colors.surfaceRaised}; color: ${colors.textPrimary}; }
`;

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  testId?: string,
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  if (testId) element.setAttribute('data-testid', testId);
  return element;
}

/** Shows `content` in a modal sheet over the app, and resolves when it is closed. */
export function showShareDialog(title: string, content: HTMLElement, action?: HTMLElement): Promise<void> {
  const dialog = createElement('dialog', { className: 'share-dialog', ariaLabel: 'Share sheet' });
  const header = createElement('header', {});
  header.append(
    createElement('small', { textContent: 'On a phone, the system share sheet opens with' }),
    createElement('span', { textContent: title }, 'shared-title'),
  );
  const footer = createElement('footer', {});
  footer.append(
    createElement('button', { textContent: 'Close', onclick: () => dialog.close() }, 'close-share-sheet'),
  );
  if (action) footer.append(action);
  content.setAttribute('data-testid', 'shared-content');
  dialog.append(createElement('style', { textContent: STYLES }), header, content, footer);

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
