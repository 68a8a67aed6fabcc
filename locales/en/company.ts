export const company = {
  title: 'Company details',
  lead: 'These make the letterhead of every report.',
  nameEn: 'English name',
  nameZh: 'Chinese name',
  address: 'Address',
  logo: 'Logo',
  logoHint: 'A PNG or JPEG of up to 5 MB.',
  chooseLogo: 'Choose logo',
  replaceLogo: 'Replace',
  removeLogo: 'Remove',
};
