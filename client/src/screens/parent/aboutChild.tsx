import type { ChildCard } from '@unaga/core';
import { useEffect, type ComponentType } from 'react';
import { useParentNavigation } from '../../navigation/routes';
import { useChildren } from './useChildren';

/** Hands a screen the child that its route names, and closes it if any guardian removes that child. */
export const aboutChild = <
  Props extends { route: { params: { childId: string } } },
>(
  Screen: ComponentType<Props & { child: ChildCard }>,
) =>
  function AboutChild(props: Props) {
    const navigation = useParentNavigation();
    const child = useChildren().data?.children.find(
      ({ id }) => id === props.route.params.childId,
    );

    useEffect(() => {
      if (!child) {
        navigation.popTo('Tabs');
      }
    }, [child, navigation]);

    return child && <Screen {...props} child={child} />;
  };
