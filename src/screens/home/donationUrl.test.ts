import { donationUrl } from './donationUrl'

test('takes a configured https address', () => {
  expect(donationUrl(' https://example.org/give?to=keyboard ')).toBe('https://example.org/give?to=keyboard')
})

test.each([undefined, '', ' ', 'TODO', 'example.org', 'https://', 'http://example.org', 'javascript:alert(1)'])(
  'offers no link for %j',
  (configured) => expect(donationUrl(configured)).toBeNull(),
)
