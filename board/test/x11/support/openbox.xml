<?xml version="1.0" encoding="UTF-8"?>
<openbox_config xmlns="http://openbox.org/3.4/rc">
  <desktops>
    <number>2</number>
    <popupTime>0</popupTime>
  </desktops>
  <keyboard>
    <keybind key="A-F4"><action name="Close" /></keybind>
    <keybind key="A-Tab">
      <action name="NextWindow"><interactive>no</interactive></action>
    </keybind>
    <keybind key="W-d"><action name="ToggleShowDesktop" /></keybind>
    <keybind key="C-A-Right">
      <action name="GoToDesktop"><to>next</to></action>
    </keybind>
    <keybind key="F10">
      <action name="ShowMenu"><menu>client-menu</menu></action>
    </keybind>
  </keyboard>
  <applications>
    <application name="*">
      <decor>no</decor>
      <maximized>yes</maximized>
      <focus>yes</focus>
    </application>
  </applications>
</openbox_config>
