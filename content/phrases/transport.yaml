id: transport
order: 3
title: Fares and transport
icon: bus
phrases:
  - id: phrase_fare
    script: ভাড়া কত?
    english: How much is the fare?
    note: Where there is no meter, agree on the fare before you get in.
  - id: phrase_go_to_address
    script: এই ঠিকানায় যাবেন?
    english: Will you go to this address?
    note: Have the address ready to show, with a nearby landmark if you know one.
  - id: phrase_go_to_airport
    script: এয়ারপোর্টে যাবেন?
    english: Will you go to the airport?
  - id: phrase_go_to_train_station
    script: রেল স্টেশনে যাবেন?
    english: Will you go to the train station?
    note: Dhaka and Kolkata each have several, so be ready to name yours.
  - id: phrase_use_meter
    script: মিটারে যাবেন?
    english: Will you go by the meter?
  - id: phrase_fare_per_person
    script: এই ভাড়া কি একজনের, নাকি সবার?
    english: Is this fare for one person or for everyone?
  - id: phrase_agreed_fare
    script: যে ভাড়া ঠিক হয়েছিল, সেটাই দিচ্ছি।
    english: I’m paying the fare we agreed on.
  - id: phrase_drive_slowly
    script: একটু আস্তে চালান।
    english: Please drive more slowly.
  - id: phrase_stop_here
    script: এখানে থামান, আমি নামব।
    english: Stop here, please. I’m getting off.
    note: Rickshaw passengers in Bangladesh often just say *ekhane rakhen*, “put it here.”
  - id: phrase_wait_five_minutes
    script: এখানে পাঁচ মিনিট অপেক্ষা করবেন? আমি এক্ষুনি আসছি।
    english: Could you wait here for five minutes? I’ll be right back.
  - id: phrase_journey_time
    script: যেতে কতক্ষণ লাগবে?
    english: How long will it take to get there?
  - id: phrase_call_rickshaw
    script: একটা রিকশা ডেকে দেবেন?
    english: Could you get me a rickshaw?
  - id: phrase_bus_destination
    script: এই বাসটা কোথায় যাবে?
    english: Where does this bus go?
  - id: phrase_tell_me_when_to_get_off
    script: কোথায় নামতে হবে, একটু বলে@bole দেবেন?
    english: Could you tell me where to get off?
    note: Name your stop to the conductor first, then ask this.
  - id: phrase_where_to_buy_ticket
    script: টিকিট কোথায় পাওয়া যাবে?
    english: Where can I get a ticket?
  - id: phrase_one_ticket
    script: একটা টিকিট দিন@dewa।
    english: One ticket, please.
  - id: phrase_next_train
    script: পরের ট্রেন কখন ছাড়বে?
    english: When does the next train leave?
  - id: phrase_which_platform
    script: আমার ট্রেন কোন প্ল্যাটফর্ম থেকে@theke ছাড়বে?
    english: Which platform does my train leave from?
    note: Hold out your ticket as you ask.
  - id: phrase_seat_free
    script: এই সিটটা কি খালি?
    english: Is this seat free?
