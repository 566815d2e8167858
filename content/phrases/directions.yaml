id: directions
order: 5
title: Directions
icon: compass
phrases:
  - id: phrase_lost
    script: আমি রাস্তা হারিয়ে ফেলেছি। একটু সাহায্য করবেন?
    english: I’m lost. Could you help me?
  - id: phrase_where_is_address
    script: এই ঠিকানাটা কোথায়, বলতে পারবেন?
    english: Can you tell me where this address is?
    note: People go by landmarks more than house numbers, so ask again as you get closer.
  - id: phrase_name_of_place
    script: এই জায়গাটার নাম কী?
    english: What is this place called?
  - id: phrase_show_on_map
    script: আমরা এখন কোথায় আছি, ম্যাপে একটু দেখাবেন?
    english: Could you show me on the map where we are?
  - id: phrase_point_the_way
    script: কোন দিকে যাব, হাত দিয়ে@diye একটু দেখাবেন?
    english: Could you point which way I should go?
  - id: phrase_how_far
    script: এখান থেকে@theke কত দূর?
    english: How far is it from here?
  - id: phrase_walking_distance
    script: এখান থেকে@theke হেঁটে যাওয়া যাবে?
    english: Can I walk there from here?
  - id: phrase_where_road_goes
    script: এই রাস্তাটা কোথায় গেছে?
    english: Where does this road go?
  - id: phrase_main_road
    script: বড় রাস্তাটা কোন দিকে?
    english: Which way is the main road?
  - id: phrase_where_is_bathroom
    script: বাথরুমটা কোন দিকে?
    english: Which way is the bathroom (toilet)?
  - id: phrase_nearest_atm
    script: কাছাকাছি কোনো এটিএম আছে?
    english: Is there an ATM nearby?
  - id: phrase_bus_stop
    script: বাস স্ট্যান্ডটা কোন দিকে?
    english: Which way is the bus stop?
  - id: phrase_nearest_metro
    script: সবচেয়ে কাছের মেট্রো স্টেশন কোথায়?
    english: Where is the nearest metro station?
  - id: phrase_go_straight
    script: সোজা চলুন।
    english: Go straight ahead, please.
    note: '*cholun* is for someone you are traveling with, such as your driver.'
  - id: phrase_turn_left
    script: সামনে <বাম|বাঁ> দিকে যান।
    english: Turn left up ahead.
  - id: phrase_turn_right
    script: সামনে ডান দিকে যান।
    english: Turn right up ahead.
  - id: phrase_directions_by_phone
    script: ফোনে ড্রাইভারকে রাস্তাটা একটু বুঝিয়ে দেবেন?
    english: Could you give the driver directions on the phone?
