export const report = {
  action: 'Report',
  title: 'Inspection report',
  getPdf: 'Get the PDF',
  getPhotos: 'Get the photos (ZIP)',
  draftNote: 'It is marked DRAFT until the case is closed.',
  uploadsWaiting_one: '{{count}} upload is still waiting, and will not be in this report',
  uploadsWaiting_other: '{{count}} uploads are still waiting, and will not be in this report',
  writeFindings: 'Write findings',
  updateFindings: 'Update findings',
  findingsTitle: 'Write up {{caseNo}}',
  noFindings: 'No findings or recommendations.',
  hints: {
    findings: 'What you saw and the likely source. The client reads this',
    recommendations: 'What should be done next',
  },
};
