// Shows the balance as it was last seen while the app starts, which takes a
// cheap phone over a second. `src/platform/launch.web.ts` stores it.
/* global document, localStorage */
{
  const glimpse = JSON.parse(localStorage.getItem('launch'))
  if (glimpse) {
    const page = document.getElementById('launch')
    for (const [name, color] of Object.entries(glimpse.colors))
      page.style.setProperty(`--${name}`, color)
    for (const part of page.querySelectorAll('[data-word]'))
      part.textContent = glimpse.words[part.dataset.word]
    page.hidden = false
  }
}
