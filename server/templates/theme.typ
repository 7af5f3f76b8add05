// The light colour tokens of the app.
#let foreground = rgb("#0F172A")
#let muted-foreground = rgb("#5B6B82")
#let muted = rgb("#F1F5F9")
#let border = rgb("#E2E8F0")
#let primary = rgb("#2563EB")
#let selection = rgb("#EFF6FF")

#let tones = (
  accent: (text: rgb("#1E3A8A"), surface: selection),
  success: (text: rgb("#15803D"), surface: rgb("#DCFCE7")),
  warning: (text: rgb("#92400E"), surface: rgb("#FEF3C7")),
  destructive: (text: rgb("#B91C1C"), surface: rgb("#FEE2E2")),
)

#let chart-colors = (
  "#3B82F6", "#FB923C", "#22C55E", "#A855F7", "#EC4899", "#64748B", "#14B8A6", "#EAB308", "#1E3A8A",
).map(rgb)

#let page-margin = 40pt
#let content-width = 210mm - 2 * page-margin
#let gap = 9pt

#let render-overline(label, fill: muted-foreground) = text(7.5pt, weight: "bold", fill: fill, label)

#let render-card(body, fill: none) = block(
  width: 100%,
  inset: 11pt,
  radius: 8pt,
  fill: fill,
  stroke: 0.75pt + if fill == none { border } else { fill },
  breakable: false,
  body,
)

// Adds break opportunities to a run of ASCII characters that is too long for its container.
#let wrap-long-words(value) = value.replace(
  regex("[!-~]{24,}"),
  match => match.text.clusters().join("\u{200B}"),
)

// Reduces the font size until `value` fits on one line.
#let fit-text(value, size, ..style) = layout(container => {
  let width = measure(text(size, ..style, value)).width + 1pt
  text(size * calc.min(1, container.width / width), ..style, value)
})
