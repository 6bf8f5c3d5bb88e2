import {memo} from 'react';
import type {SearchHit} from '@supply/contract/search';
import {Chip} from '../../../components/Chip';
import {CartControl} from '../../../components/product/CartControl';
import {ProductCard} from '../../../components/product/ProductCard';
import {rememberSearch} from '../../../services/catalog';

/** Memoized, because every letter typed renders the screen again. */
export const ResultCard = memo(({hit, query}: {hit: SearchHit; query?: string}) => {
  const {boughtBefore, isSimilar, ...product} = hit;
  const remember = () => rememberSearch(query);
  return (
    <ProductCard
      product={product}
      onOpen={remember}
      control={<CartControl product={product} onAdd={remember} />}
      chips={
        <>
          {boughtBefore && <Chip tone="brand" icon="repeat" label="Bought before" />}
          {isSimilar && <Chip label="Similar item" />}
        </>
      }
    />
  );
});
