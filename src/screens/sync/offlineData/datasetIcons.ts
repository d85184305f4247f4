import BookOpen from 'lucide-react-native/icons/book-open';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cog from 'lucide-react-native/icons/cog';
import Route from 'lucide-react-native/icons/route';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Users from 'lucide-react-native/icons/users';

/** In display order. */
export const DATASET_ICONS = {
  workorders: ClipboardList,
  routes: Route,
  storerooms: Boxes,
  assets: Cog,
  purchasing: ShoppingCart,
  assignments: Users,
  reference: BookOpen,
};
