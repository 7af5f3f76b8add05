#import "theme.typ": *

#let chart-height = 84pt

#let render-dot(color) = box(circle(radius: 2.75pt, fill: color))

#let render-breakdown(breakdown) = {
  set block(spacing: 8pt)
  block(render-overline(breakdown.title))
  if breakdown.parts.len() == 0 {
    block(text(fill: muted-foreground, breakdown.emptyText))
    return
  }

  block(radius: 3.5pt, clip: true, grid(
    columns: breakdown.parts.map(part => part.amount * 1fr),
    rows: 7pt,
    column-gutter: 1pt,
    ..breakdown.parts.map(part => grid.cell(fill: chart-colors.at(part.colorIndex), none)),
  ))
  set text(8pt)
  grid(
    columns: (auto, 1fr, auto),
    column-gutter: 4pt,
    row-gutter: 7pt,
    align: (left, left, right),
    ..breakdown
      .parts
      .map(part => (render-dot(chart-colors.at(part.colorIndex)), part.label, part.value))
      .flatten(),
  )
}

#let render-breakdowns(section) = block(
  radius: 8pt,
  stroke: 0.75pt + border,
  breakable: false,
  grid(
    columns: (1fr,) * section.items.len(),
    inset: 11pt,
    stroke: (x, _) => if x > 0 { (left: 0.75pt + border) },
    ..section.items.map(render-breakdown),
  ),
)

#let render-bars(fractions) = stack(
  dir: ltr,
  spacing: 2pt,
  ..fractions
    .zip(chart-colors)
    .map(((fraction, color)) => rect(
      width: 13pt,
      height: calc.max(1pt, fraction * chart-height),
      radius: (top: 2.5pt),
      fill: if fraction > 0 { color } else { border },
    )),
)

// `ticks` are the labels of evenly spaced grid lines, from the baseline to the top.
#let render-grid-lines(ticks, axis-width) = for (index, tick) in ticks.enumerate() {
  let offset = chart-height * (1 - index / (ticks.len() - 1))
  place(dy: offset - 2.5pt, box(width: axis-width - 5pt, align(right, tick)))
  place(dx: axis-width, dy: offset, line(length: 100% - axis-width, stroke: 0.5pt + border))
}

#let render-bar-chart(section) = render-card({
  let axis-width = 32pt
  let legend = section.series.zip(chart-colors).map(((name, color)) => [#render-dot(color) #name])

  set text(7pt, fill: muted-foreground)
  block(below: 14pt, render-overline(section.title) + h(1fr) + legend.join(h(8pt)))
  block(width: 100%, {
    render-grid-lines(section.ticks, axis-width)
    pad(left: axis-width, grid(
      columns: (1fr,) * section.groups.len(),
      rows: (chart-height, auto),
      row-gutter: 6pt,
      align: center + bottom,
      ..section.groups.map(group => render-bars(group.fractions)),
      ..section.groups.map(group => group.label),
    ))
  })
})
