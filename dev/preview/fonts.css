@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  font-weight: 500;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: RobotoSlab-SemiBold;
  font-weight: 600;
  src: url('../../assets/fonts/RobotoSlab-SemiBold.ttf');
}
@font-face {
  font-family: RobotoMono-Medium;
  font-weight: 500;
  src: url('../../assets/fonts/RobotoMono-Medium.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
