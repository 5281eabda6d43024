import { Markup } from './html'

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 34 } as const

/** The addresses of Noto Sans Bengali: `data:` ones on a phone. */
export interface ReportFonts {
  regular: string
  bold: string
}

export const styleSheet = ({ regular, bold }: ReportFonts): Markup =>
  new Markup(`
@font-face { font-family: Report; font-weight: 400; src: url("${regular}") }
@font-face { font-family: Report; font-weight: 600; src: url("${bold}") }
@page { size: A4; margin: ${PAGE.margin}pt; @bottom-center { content: counter(page); font: 8pt Report } }
body { margin: 0; font: 9pt/1.4 Report, sans-serif; color: #1c1c1e; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
h1, h2, h3, th, b, .total, .sum { font-weight: 600 }
h1 { margin: 0; font-size: 18pt }
h2 { margin: 18pt 0 6pt; font-size: 14pt; border-bottom: 1.5pt solid #ea8e4e }
h3 { margin: 10pt 0 2pt; font-size: 10.5pt }
h2, h3 { break-after: avoid }
p { margin: 0 }
p, th, small, caption, .facts, .slot { color: #5f5f66 }
small { font-size: 8pt; white-space: nowrap }
.facts div { display: inline-block; width: 25%; margin: 3pt 0; vertical-align: top }
.facts b { display: block; font-size: 12pt; color: #1c1c1e }
table { width: 100%; border-collapse: collapse }
tr, .facts, .grid, .grid tbody { break-inside: avoid }
th, td { padding: 2pt 4pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #d1d1d6 }
.text { min-width: 64pt }
.number { text-align: right }
.number, .short { width: 1%; white-space: nowrap }
.total { break-before: avoid }
.total td { border-top: 1pt solid #1c1c1e; border-bottom: 0 }
.item + .item::before { content: " · " }
.bar { width: 40%; vertical-align: middle }
.bar div { border-top: 7pt solid }
.grid { width: 99.8%; table-layout: fixed; font-size: 7pt; line-height: 1.4 }
.grid + .grid { break-before: page }
.grid caption { padding-bottom: 3pt; text-align: left; font-size: 8pt }
.grid th, .grid td { padding: 1pt 0; text-align: center; vertical-align: middle; white-space: nowrap; border: 0.5pt solid #d1d1d6 }
.grid tbody tr:first-child td { border-top: 1.5pt solid #8e8e93 }
.grid .name { width: 17%; padding: 0 3pt; text-align: left; white-space: normal }
.grid .sum { width: 5% }
`)
