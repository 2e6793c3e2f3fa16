@font-face {
  font-family: 'Courier Prime';
  src: url('../../../assets/fonts/CourierPrime-Regular.ttf');
}
@font-face {
  font-family: 'Courier Prime';
  font-weight: bold;
  src: url('../../../assets/fonts/CourierPrime-Bold.ttf');
}
@font-face {
  font-family: 'Courier Prime';
  font-style: italic;
  src: url('../../../assets/fonts/CourierPrime-Italic.ttf');
}
@font-face {
  font-family: 'Courier Prime';
  font-weight: bold;
  font-style: italic;
  src: url('../../../assets/fonts/CourierPrime-BoldItalic.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

/* The id outranks the selectors of CodeMirror's base theme. */
#page {
  .cm-editor {
    --gutter: 20px;

    height: 100%;
    outline: none;
    color: var(--text);
    font-size: var(--fontSize);
  }

  .cm-scroller {
    overflow-x: hidden;
    overscroll-behavior: contain;
    font-family: 'Courier Prime', system-ui, sans-serif;
    line-height: 1.375;
  }

  .cm-content {
    position: relative;
    max-width: calc(61ch + 2 * var(--gutter));
    margin: 0 auto;
    padding: 16px 0 var(--bottomInset);
    caret-color: var(--accent);
    tab-size: 4;
  }

  .cm-content:not([aria-placeholder=''])::before {
    content: attr(aria-placeholder);
    position: absolute;
    inset-inline: var(--gutter);
    color: var(--mutedText);
    pointer-events: none;
  }

  .cm-line {
    padding: 0 var(--gutter);
  }

  .blank:not(.pending) {
    line-height: 1;
  }

  .sceneHeading,
  .bold {
    font-weight: bold;
  }

  .character,
  .parenthetical,
  .centered,
  .pageBreak {
    text-align: center;
  }

  .dialogue,
  .parenthetical,
  .lyric {
    padding-inline: calc(var(--gutter) + 4ch);
  }

  .transition {
    text-align: end;
  }

  .lyric,
  .synopsis,
  .italic {
    font-style: italic;
  }

  .underline {
    text-decoration: underline;
  }

  .section {
    color: var(--accent);
    font-weight: bold;
  }

  .synopsis,
  .span-titleKey,
  .span-sceneNumber,
  .span-marker,
  .span-boneyard {
    color: var(--mutedText);
  }

  .span-marker,
  .span-note,
  .span-boneyard {
    font-weight: normal;
  }

  .span-boneyard {
    text-decoration: line-through;
  }

  .span-note {
    color: var(--warning);
  }

  .dual,
  .page-start {
    position: relative;
  }

  .dual::before {
    content: '';
    position: absolute;
    inset-block: 0;
    inset-inline-start: calc(var(--gutter) + 1ch);
    border-inline-start: 4px double var(--mutedText);
  }

  .page-start {
    padding-top: 24px;
    border-top: 1px dashed var(--divider);
  }

  .page-start::after {
    content: attr(data-page);
    position: absolute;
    top: 4px;
    right: var(--gutter);
    color: var(--mutedText);
    font:
      11px system-ui,
      sans-serif;
  }

  .streaming {
    background: var(--accentTint);
    box-shadow: inset 3px 0 var(--accent);
  }

  .search-match {
    border-radius: 3px;
    background: var(--accentTint);
    box-shadow: 0 1px var(--accent);
  }

  .search-match.selected,
  .search-match.selected * {
    background: var(--accent);
    color: var(--page);
  }
}
