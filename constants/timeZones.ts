/** The zones that Company settings offers, beside the company's and the phone's own. */
export const TIME_ZONE_REGIONS: Record<string, string> = {
  'Australia/Sydney': 'New South Wales and ACT',
  'Australia/Melbourne': 'Victoria',
  'Australia/Brisbane': 'Queensland',
  'Australia/Adelaide': 'South Australia',
  'Australia/Perth': 'Western Australia',
  'Australia/Hobart': 'Tasmania',
  'Australia/Darwin': 'Northern Territory',
  'Australia/Broken_Hill': 'Far west New South Wales',
  'Pacific/Auckland': 'New Zealand',
};
