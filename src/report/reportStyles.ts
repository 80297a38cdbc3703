import type { PageFormat } from '@/services/pdfPrinter';
import { PALETTES } from '@/theme/colors';

import type { Markup } from './markup';

const colors = PALETTES.light;

/**
 * Widths are relative, because WebKit and Chromium print at different CSS pixels to the point. Page breaks are
 * controlled on plain blocks only, because WebKit ignores `break-inside` on flex and grid items. The fonts are
 * the system's, because printing does not wait for a font to load.
 *
 * `@page` is hidden from iOS, the only platform with `-webkit-touch-callout`. There the printer applies the
 * margins, and WebKit would subtract the `@page` margins from the printable area a second time.
 */
export function buildReportStyles({ widthPt, heightPt, marginPt }: PageFormat): Markup {
  const html = `
@supports not (-webkit-touch-callout: none) { @page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body { margin: 0; color: ${colors.textPrimary}; font: 13px/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums lining-nums; overflow-wrap: anywhere; word-wrap: break-word; }
h1, h2, p, figure { margin: 0; }
.unbroken, tr { page-break-inside: avoid; break-inside: avoid; }
.muted { color: ${colors.textSecondary}; }

header { display: flex; align-items: center; padding-bottom: 12px; border-bottom: 3px solid ${colors.accentFill}; }
.titles { flex: 1; min-width: 0; padding-right: 16px; }
.logo, .logo svg { flex: none; width: 40px; height: 40px; }
h1 { margin: 2px 0 4px; font: bold 32px/1.1 'Iowan Old Style', 'Noto Serif', 'Times New Roman', serif; }
h1.long { font-size: 22px; }
h2, .project { color: ${colors.accentText}; font-size: 11px; font-weight: bold; letter-spacing: 1.2px; }
h2 { padding: 16px 0 8px; text-transform: uppercase; }
.project { font-size: 13px; letter-spacing: 0.3px; }

.facts { padding: 8px 0 4px; font-size: 12px; }
.fact { display: inline-block; margin: 2px 20px 2px 0; }
.fact:last-child { margin-right: 0; }
.recorded .status b { color: ${colors.danger}; }
.reviewed .status b { color: ${colors.success}; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 6px 10px; text-align: left; white-space: nowrap; }
th { color: ${colors.textSecondary}; font-size: 11px; font-weight: normal; }
td { border-top: 1px solid ${colors.border}; font-size: 14px; }
.name { width: 100%; max-width: 0; white-space: normal; }
.rank, .time { font-weight: bold; }
th.time { font-weight: normal; }
td.time { font-size: 16px; }
.detail, .time { padding-left: 18px; text-align: right; }
td.detail { color: ${colors.textSecondary}; font-size: 12px; }
.lane-chip { display: inline-block; width: 21px; border-radius: 6px; font-size: 13px; font-weight: bold; line-height: 21px; text-align: center; }
.notes { padding: 4px 10px 0; font-size: 11px; }
.bookmarks td { padding-top: 4px; padding-bottom: 4px; font-size: 12px; }

.figures { display: flex; margin: 0 -6px; padding-bottom: 10px; }
figure { min-width: 0; padding: 0 6px; }
.picture { position: relative; overflow: hidden; border-radius: 8px; background: ${colors.surfaceRaised}; }
.picture > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.placeholder { display: flex; align-items: center; justify-content: center; padding: 12px; text-align: center; }
figcaption { display: flex; padding: 5px 8px 0; font-size: 12px; }
figcaption b { flex: none; }
.athlete { flex: 1; min-width: 0; padding: 0 8px; }
.athlete .muted { display: inline-block; font-size: 11px; }
.columns-3 .athlete .muted { display: block; }
footer { margin-top: 8px; padding-top: 8px; border-top: 1px solid ${colors.border}; font-size: 10px; }

@media screen { body { max-width: ${widthPt}pt; margin: 0 auto; padding: 5%; background: ${colors.surface}; } }
@media screen and (max-width: 520px) {
  .detail { display: none; }
  .figures { display: block; }
  figure { width: auto !important; padding-bottom: 10px; }
}`;
  return { html };
}
