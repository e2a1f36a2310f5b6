import { CatalogueScreen } from '../../screens/catalogue/CatalogueScreen';
import { ProductEditorScreen } from '../../screens/catalogue/ProductEditorScreen';
import { HolidayListScreen } from '../../screens/holidays/HolidayListScreen';
import { CustomerPricesScreen } from '../../screens/prices/CustomerPricesScreen';
import { PriceCorrectionScreen } from '../../screens/prices/PriceCorrectionScreen';
import { ProductPricesScreen } from '../../screens/prices/ProductPricesScreen';
import { RouteEditorScreen } from '../../screens/routes/RouteEditorScreen';
import { RouteListScreen } from '../../screens/routes/RouteListScreen';
import { StockHistoryScreen } from '../../screens/stock/StockHistoryScreen';
import { Stack } from '../stack';

export const catalogueScreens = (
  <Stack.Group>
    <Stack.Screen name="Catalogue" component={CatalogueScreen} />
    <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
    <Stack.Screen name="ProductPrices" component={ProductPricesScreen} />
    <Stack.Screen name="CustomerPrices" component={CustomerPricesScreen} />
    <Stack.Screen name="PriceCorrection" component={PriceCorrectionScreen} />
    <Stack.Screen name="StockHistory" component={StockHistoryScreen} />
    <Stack.Screen name="Routes" component={RouteListScreen} />
    <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
    <Stack.Screen name="Holidays" component={HolidayListScreen} />
  </Stack.Group>
);
