- id: ten-q-flag-ahead
  type: mcq
  figure: flags:A
  stem: You are driving guests to the beach and see this on a boat ahead. What do you do?
  options:
    - Slow down and keep well clear
    - Close her and offer assistance
    - Slow down and pass close astern
    - Stop, as she is about to go astern
  answers:
    - Slow down and keep well clear
  explanation: This is flag A, which means "I have a diver down; keep well clear at slow speed". It is a warning, not a request for help. Divers can surface some distance from their boat and on any side of her, so even passing astern could take your propeller over them.
  cardId: ten-flag-a
  citation: Code of Signals; Rule 27(e)
- id: ten-q-fins-running
  type: mcq
  stem: Guests want to swim at anchor. The engines are stopped and the zero-speed stabilisers are running. What do you do?
  options:
    - Stop and isolate the fins first
    - Let them swim if they stay aft
    - Turn the fins to a lower setting
    - Post a lookout above each fin
  answers:
    - Stop and isolate the fins first
  explanation: Zero-speed fins sweep powerfully and without warning, even with the main engines stopped. They must be stopped and isolated, like the propellers and thrusters, before anyone enters the water. Keeping swimmers aft sounds enough, but people drift and dive, and a lookout cannot stop a fin in time.
  cardId: ten-swimmers
  citation: Standard practice
- id: ten-q-beginner-collision
  type: mcq
  stem: A beginner on a PWC heads for the yacht, lets go of the throttle and turns the handlebars. What is likely?
  options:
    - It carries on almost straight
    - It turns more tightly than before
    - It stops within its own length
    - It spins round on the spot
  answers:
    - It carries on almost straight
  explanation: A personal watercraft (PWC) has no rudder and steers by pointing its water jet. Releasing the throttle removes the jet, so it carries on almost straight whatever the handlebars do. Beginners expect it to stop or turn, but it keeps gliding. Teach them to turn early with some throttle on.
  cardId: ten-pwc-steering
  citation: Standard practice
- id: ten-q-one-crew-skiing
  type: mcq
  stem: A guest wants to wakeboard, and only one deckhand is free. What do you say?
  options:
    - Wait until there is an observer too
    - Go, if the boat has a rear-view mirror
    - Go, if the speed stays under 15 knots
    - Go, and the bridge will watch by binoculars
  answers:
    - Wait until there is an observer too
  explanation: "Towing a rider needs two crew: a driver who looks ahead and an observer who watches the rider. One person cannot do both, and each glance in a mirror takes the driver's eyes off swimmers and boats ahead. The bridge is too far away to react to a fall, so the guest must wait."
  cardId: ten-observer
  citation: Standard practice
- id: ten-q-tingling-diver
  type: mcq
  stem: Two hours after a dive within the limits, a guest has an aching shoulder and tingling fingers. What do you do?
  options:
    - Give oxygen and get radio medical advice
    - Give painkillers and look again in the morning
    - Take him back down to 9 m for half an hour
    - Put him in the hot tub to ease the muscles
  answers:
    - Give oxygen and get radio medical advice
  explanation: Joint pain and tingling are signs of decompression illness, which can appear hours after a dive that was within the limits. Lay him flat, give 100% oxygen and get radio medical advice about a recompression chamber. Treating it as a strained muscle risks lasting damage, and taking him back under water could drown him.
  cardId: ten-decompression-signs
  citation: Standard practice
- id: ten-q-dropped-battery
  type: mcq
  stem: An electric foil's battery was dropped on deck. Its case is cracked, but it still works. What do you do?
  options:
    - Isolate it safely and arrange to land it
    - Charge it in the cabinet and watch it
    - Tape the crack and use up its charge
    - Dry it, and use it again if it stays cool
  answers:
    - Isolate it safely and arrange to land it
  explanation: 'A fall can damage lithium-ion cells inside and start thermal runaway hours later, so the fact that it still works proves nothing. Isolate it in a safe place and land it. The cabinet is for charging sound batteries: charging a damaged one makes runaway more likely, however closely you watch.'
  cardId: ten-charging
  citation: MGN 681
- id: ten-q-white-vapour
  type: mcq
  stem: You find a battery hissing and pouring out white vapour in the garage. What is your first action?
  options:
    - Leave, shut the door and raise the alarm
    - Carry it quickly to the swim platform
    - Cover it with a fire blanket and wait
    - Stay and unplug the other batteries
  answers:
    - Leave, shut the door and raise the alarm
  explanation: Hissing and white vapour mean that thermal runaway has begun, and the cloud is toxic and can explode. Get out, shut it in and raise the alarm; only a team in breathing apparatus goes back. Carrying it outside may seem to save the yacht, but it can erupt in your hands.
  cardId: ten-runaway
  citation: MGN 681
- id: ten-q-offshore-breeze
  type: mcq
  stem: A fresh breeze is blowing off the beach and the water is flat. Which activity needs the closest watch for drifting away?
  options:
    - Paddleboarding
    - Water skiing
    - Riding a PWC
    - A tender trip
  answers:
    - Paddleboarding
  explanation: An offshore wind leaves the water flat near the beach while it pushes everything out to sea. A standing paddler acts as a sail and may be unable to paddle back, and the waves grow with distance. The faster activities look more dangerous, but they have engines to bring them home against the wind.
  cardId: ten-separate
  citation: Standard practice
- id: ten-q-garage-extraction
  type: mcq
  stem: Where should a petrol garage's extraction draw its air from?
  options:
    - Close to the deck
    - Close to the deckhead
    - At head height by the door
    - Just above the tender's fuel filler
  answers:
    - Close to the deck
  explanation: Petrol vapour is heavier than air, so it sinks and collects in the lowest part of the garage. The extraction must draw from close to the deck to remove it. A high intake suits smoke and hot air, which rise, but it would leave an explosive layer lying round your feet.
  cardId: ten-petrol
  citation: Yacht Code
- id: ten-q-battery-reignites
  type: tf
  stem: A lithium-ion battery can catch fire again hours after the flames have been put out.
  answers:
    - "true"
  explanation: 'In thermal runaway a cell makes its own heat and passes it to its neighbours, so the reaction can continue inside after the flames have gone. Another cell may then ignite hours later. Smothering does not stop this: keep cooling the battery with plenty of water, and watch it until it is landed.'
  cardId: ten-runaway
  citation: MGN 681
- id: ten-q-flag-state-age
  type: tf
  stem: A guest who is old enough to ride a PWC in the yacht's flag State may ride one in any country.
  answers:
    - "false"
  explanation: The coastal State sets the minimum age, licence and permitted areas for a personal watercraft (PWC) in its own waters. The yacht's flag does not carry its age limit abroad for her guests. Someone who rode lawfully last week may be too young in the next country, so ask the agent on arrival.
  cardId: ten-pwc-rider
  citation: Standard practice
- id: ten-q-skier-signals
  type: match
  stem: Match each skier's signal to its meaning.
  pairs:
    - left: Thumb up
      right: Faster
    - left: Hand across the throat
      right: Stop
    - left: Pat on the head
      right: Back to the yacht
    - left: Hands clasped overhead
      right: I am all right
  explanation: The signal most often misread is the thumb up, which asks for more speed and does not mean that all is well. A fallen skier says that by clasping both hands overhead. A hand across the throat means stop now, whereas a pat on the head asks to be taken back to the yacht.
  cardId: ten-ski-signals
  citation: Standard practice
- id: ten-q-sport-precautions
  type: match
  stem: Match each activity to its particular precaution.
  pairs:
    - left: Water skiing
      right: An observer in the boat
    - left: Scuba diving
      right: Oxygen at the surface
    - left: Electric foiling
      right: Helmet and deep water
    - left: Swimming
      right: Fins and thrusters isolated
  explanation: Start from each activity's own danger. A skier falls behind a driver who is looking ahead, so needs an observer. A diver with decompression illness needs oxygen at once. A foil is sharp and runs deep, so it needs a helmet and depth. Swimmers stay near the hull, where fins and thrusters can reach them.
  cardId: ten-observer
  citation: Standard practice
- id: ten-q-replica-height
  type: blank
  figure: flags:A
  stem: A small vessel engaged in diving shows a rigid copy of this flag at least ____ m high.
  answers:
    - 1
    - one
    - 1 m
    - 1.0
    - 1m
    - 1 metre
    - 1 meter
  explanation: This is flag A, and a small vessel engaged in diving shows a rigid copy at least 1 m high, visible all round. A cloth flag would hang limp in a calm, and fast boats would see a small one too late. The red flag with a white diagonal stripe does not replace it.
  cardId: ten-flag-a
  citation: Code of Signals; Rule 27(e)
- id: ten-q-diver-gas
  type: blank
  stem: A diver with suspected decompression illness should be given 100% ____ to breathe.
  answers:
    - oxygen
    - O2
  explanation: Decompression illness is caused by bubbles of gas in the blood and tissues. Pure oxygen helps the body to clear them and supplies the tissue that they are starving, which air from a diving cylinder cannot do. Keep the diver flat and get radio medical advice, even if he begins to feel better.
  cardId: ten-decompression
  citation: Standard practice
- id: ten-q-swimmer-drift
  type: blank
  stem: A one knot current moves a swimmer about 30 m a minute. In five minutes he drifts ____ m.
  answers:
    - 150
    - 150 m
    - one hundred and fifty
    - 150m
    - 150 metres
    - 150 meters
  explanation: 'Distance is speed multiplied by time: 30 m a minute x 5 minutes = 150 m. One knot sounds gentle, but few guests can swim against it for long, so he may be unable to get back. Test the current before anyone goes in, trail a floating line and keep a tender ready.'
  cardId: ten-swimmers
  citation: Standard practice
