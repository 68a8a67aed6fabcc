export const COMPANY = {
  nameEn: 'Wing Fung Waterproofing Ltd',
  nameZh: '永豐防水工程有限公司',
  address: 'Unit 8, 12/F, 1 Test Street, Kwun Tong',
  phone: '2345 6789',
};

export function logoForm(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'logo');
  return form;
}
