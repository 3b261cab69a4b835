import { lightColors as colors } from '@/constants/theme';
import { html } from '@/utils/html';

/** Sized so that a job with ten photos fits one A4 page. */
export const deliveryStyles = html`<style>
  @page {
    size: A4;
    margin: 12mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    padding: 0 1px;
    font:
      12px/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 24px;
    padding: 14px 18px;
    border-radius: 5px;
    border-bottom: 4px solid ${colors.accentFill};
    background: ${colors.primary};
    color: ${colors.onPrimary};
  }
  header div {
    flex: none;
    text-align: right;
  }
  h1,
  header strong {
    font-size: 21px;
    font-weight: 800;
  }
  h2,
  th {
    font-size: 9.5px;
    font-weight: 700;
    letter-spacing: 0.6px;
    text-transform: uppercase;
    color: ${colors.muted};
  }
  h2 {
    margin-bottom: 3px;
    break-after: avoid;
  }
  strong {
    font-size: 13px;
  }
  section {
    margin-top: 17px;
  }
  .columns {
    display: flex;
    gap: 10px;
    break-inside: avoid;
  }
  .columns > div {
    flex: 1;
    min-width: 0;
  }
  .box {
    padding: 9px 12px;
    border: 1px solid ${colors.border};
    border-radius: 5px;
  }
  .muted,
  figcaption,
  footer {
    color: ${colors.muted};
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  figure {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5px 12px;
    text-align: left;
    border-bottom: 1px solid ${colors.border};
  }
  th {
    border: 0;
    background: ${colors.primaryFill};
    color: ${colors.primaryText};
  }
  th + th,
  td + td {
    text-align: right;
    white-space: nowrap;
  }
  .variance {
    margin-top: 6px;
    padding: 6px 12px;
    border-radius: 5px;
    font-weight: 700;
    background: ${colors.warningFill};
    color: ${colors.warningText};
  }
  .correction {
    margin: 5px 12px 0;
  }
  .photos {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  figure {
    width: calc((100% - 24px) / 5);
  }
  figure img {
    display: block;
    width: 100%;
    height: 115px;
    object-fit: contain;
    border-radius: 5px;
    background: ${colors.neutralFill};
  }
  .large figure {
    width: calc((100% - 12px) / 3);
  }
  .large img {
    height: 210px;
  }
  figcaption {
    margin-top: 2px;
    font-size: 9px;
  }
  .signer {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 8px;
  }
  .signer img {
    flex: none;
    width: 140px;
    height: 52px;
    object-fit: contain;
  }
  footer {
    margin-top: 12px;
    font-size: 9.5px;
  }
</style>`;
