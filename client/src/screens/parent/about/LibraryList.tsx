import credited from '../../../../assets/libraries.json';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useParentNavigation } from '../../../navigation/routes';

/** Lists the output of `npm run licenses`. */
export default function LibraryList() {
  const navigation = useParentNavigation();

  return (
    <ListSection>
      {credited.libraries.map(({ name, license, paragraphIndexes }) => (
        <ListRow
          key={name}
          dense
          title={name}
          detail={license}
          onPress={() =>
            navigation.navigate('License', {
              work: name,
              name: license,
              paragraphs: paragraphIndexes.map(
                index => credited.paragraphs[index],
              ),
            })
          }
        />
      ))}
    </ListSection>
  );
}
