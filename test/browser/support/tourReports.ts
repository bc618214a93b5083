export async function tourHistory(app, visitView) {
  await app.openTab('History');
  const expectedTexts = { Day: 'Goal met', Month: 'Wed 20 Jan', Year: 'December' };
  for (const [period, expectedText] of Object.entries(expectedTexts)) {
    await app.selectOption(period);
    await visitView(`History, ${period}`, expectedText);
  }
}

export async function tourStats(app, visitView) {
  await app.openTab('Stats');
  const expectedTexts = {
    Day: 'By hour, in',
    Week: 'By day, in',
    Month: 'January 2027',
    Year: 'By month, in',
    'All time': '4 days logged',
  };
  for (const [period, expectedText] of Object.entries(expectedTexts)) {
    await app.selectOption(period);
    await visitView(`Stats, ${period}`, expectedText);
  }
  await app.selectOption('Daily average');
  await visitView('Stats, daily averages', 'In progress');
  await app.page.getByRole('img', { name: /^January 2027/ }).click();
  await visitView('Stats, a selected bar', 'a day so far');
}
