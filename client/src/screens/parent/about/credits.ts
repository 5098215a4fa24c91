import licenses from '../../../../assets/licenses/licenses.json';

type LicenseId = keyof typeof licenses;

/** The content of the licence screen. */
export interface LicenseNotice {
  work: string;
  /** Omitted when `paragraphs` name the copyright holder. */
  holder?: string;
  name: string;
  paragraphs: string[];
}

interface Credit {
  work: string;
  holder: string;
  licenseId: LicenseId;
}

/** The works listed in THIRD_PARTY_NOTICES.md. */
export const credits: Credit[] = [
  {
    work: 'Nunito',
    holder: 'The Nunito Project Authors',
    licenseId: 'OFL-1.1',
  },
  {
    work: 'Fluent Emoji Flat',
    holder: 'Microsoft Corporation',
    licenseId: 'MIT',
  },
  {
    work: 'Material Design Icons',
    holder: 'Pictogrammers',
    licenseId: 'Apache-2.0',
  },
  {
    work: 'React Native Vector Icons',
    holder: 'Joel Arvidsson',
    licenseId: 'MIT',
  },
  {
    work: 'React Native',
    holder: 'Meta Platforms, Inc. and affiliates',
    licenseId: 'MIT',
  },
];

export const getLicense = ({ licenseId }: Credit) => licenses[licenseId];
