#import "theme.typ": *

#let max-font-size = 8.5pt
#let max-unbreakable-row-count = 12

#let render-heading(section) = block(above: 20pt, below: 9pt, sticky: true, {
  heading(section.title)
  if "note" in section {
    block(above: 7pt, text(8pt, fill: muted-foreground, section.note))
  }
})

#let render-cell(cell) = if type(cell) == str {
  wrap-long-words(cell)
} else {
  text(weight: "bold", fill: tones.at(cell.tone).text, cell.text)
}

#let render-rows(section) = {
  let (columns, rows, totalRow: total-row) = section
  let header-cells = columns.map(column => table.cell(
    fill: muted,
    text(0.9em, weight: "bold", fill: muted-foreground, column.label),
  ))
  let total-cells = total-row.map(value => table.cell(fill: selection, strong(value)))

  set text(calc.min(max-font-size, content-width / columns.map(column => column.width).sum()))
  table(
    columns: columns.map(column => column.width * if column.isFlexible { 1fr } else { 1em }),
    align: columns.map(column => if column.isNumeric { right } else { left }),
    inset: (x: 0.6em, y: 0.65em),
    stroke: (_, _) => (bottom: 0.5pt + border),
    table.header(..header-cells),
    ..rows.flatten().map(render-cell),
    ..total-cells,
  )
}

#let render-table(section) = {
  render-heading(section)
  if section.rows.len() == 0 {
    render-card(text(fill: muted-foreground, section.emptyText))
  } else if section.rows.len() <= max-unbreakable-row-count {
    // A few rows stay on one page, unless their text is too long for that.
    context {
      let height = measure(render-rows(section), width: content-width).height
      block(breakable: height > page.height / 3, render-rows(section))
    }
  } else {
    render-rows(section)
  }
}
