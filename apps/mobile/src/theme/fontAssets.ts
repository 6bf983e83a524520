export const fontAssets = {
  regular: require('../../assets/fonts/Figtree-Regular.ttf') as number,
  medium: require('../../assets/fonts/Figtree-Medium.ttf') as number,
  semiBold: require('../../assets/fonts/Figtree-SemiBold.ttf') as number,
  icons: require('../../assets/fonts/PorchlightIcons.ttf') as number,
};
