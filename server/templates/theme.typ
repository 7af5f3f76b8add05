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

#let long-word-pattern = regex("\\S{24,}")

// Adds break opportunities between the grapheme clusters of a long word. U+200B would enter the
// PDF's text and make the word unsearchable.
#let wrap-long-words(value) = if value.contains(long-word-pattern) {
  show long-word-pattern: word => word.text.clusters().chunks(4).map(array.join).join(h(0.001pt))
  value
} else {
  value
}

// Reduces the font size until `value` fits on one line.
#let fit-text(value, size, ..style) = layout(container => {
  let width = measure(text(size, ..style, value)).width + 1pt
  text(size * calc.min(1, container.width / width), ..style, value)
})
