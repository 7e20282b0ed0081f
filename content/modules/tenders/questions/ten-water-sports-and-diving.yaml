- id: ten-q-flag-ahead
  type: mcq
  figure: flags:A
  stem: You are driving guests to the beach and see this on a boat ahead. What do you do?
  options:
    - Slow down and keep well clear
    - Close her and offer assistance
    - Pass close astern at planing speed
    - Stop, as she is about to go astern
  answers:
    - Slow down and keep well clear
  explanation: "This is flag A: she has a diver down. Divers may surface some way from their boat, so passing close on any side is unsafe."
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
  explanation: The fins sweep with great force and without warning. Swimmers drift, so neither a boundary nor a lookout makes them safe.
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
  explanation: With no jet there is no steering force, and there is no rudder. Teach riders to turn early, with some throttle on.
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
  explanation: The driver must look ahead all the time, so someone in the boat has to watch the rider. The bridge is too far away to act on a fall.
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
  explanation: Treat it as decompression illness, which can follow any dive. Waiting risks lasting damage, and going back down can drown him.
  cardId: ten-decompression-signs
  citation: Standard practice
- id: ten-q-dropped-battery
  type: mcq
  stem: An electric foil's battery was dropped on deck. Its case is cracked, but it still works. What do you do?
  options:
    - Isolate it safely and arrange to land it
    - Charge it in the cabinet and watch it
    - Tape the crack and use up its charge
    - Keep it in a crew cabin until it is checked
  answers:
    - Isolate it safely and arrange to land it
  explanation: Internal damage can start a runaway hours later, and charging or salt water makes that more likely. A cabin is the worst place for it.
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
  explanation: The vapour is toxic and can explode, and the battery may erupt in your hands. A blanket does not stop the reaction inside it.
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
  explanation: A standing paddler acts as a sail and cannot make ground to windward. The water gets rougher the further out they are blown.
  cardId: ten-separate
  citation: Standard practice
- id: ten-q-garage-extraction
  type: mcq
  stem: Where should a petrol garage's extraction draw its air from?
  options:
    - Close to the deck
    - Close to the deckhead
    - At head height by the door
    - From the engine room next door
  answers:
    - Close to the deck
  explanation: Petrol vapour sinks and lies in the lowest places. A high outlet would leave it there.
  cardId: ten-petrol
  citation: Yacht Code
- id: ten-q-battery-reignites
  type: tf
  stem: A lithium-ion battery can catch fire again hours after the flames have been put out.
  answers:
    - "true"
  explanation: Heat keeps spreading from cell to cell. Go on cooling it, and keep a watch until it is landed.
  cardId: ten-runaway
  citation: MGN 681
- id: ten-q-flag-state-age
  type: tf
  stem: A guest who is old enough to ride a PWC in the yacht's flag State may ride one in any country.
  answers:
    - "false"
  explanation: The coastal State's law applies in its waters. Ages and licences differ, so check in each country.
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
  explanation: Agree them before the start. A thumb up does not mean "all right" here, and the driver will speed up if he sees it.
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
  explanation: All of them need a lookout and a head count. These are the extra defences against each one's own hazard.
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
  explanation: A rigid copy can be read in a calm, when cloth would hang limp. It must be visible all round.
  cardId: ten-flag-a
  citation: Code of Signals; Rule 27(e)
- id: ten-q-diver-gas
  type: blank
  stem: A diver with suspected decompression illness should be given 100% ____ to breathe.
  answers:
    - oxygen
    - O2
  explanation: It helps to wash nitrogen out of the bubbles and supplies the injured tissue. Keep giving it even if he feels better.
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
  explanation: Five times 30 is 150 m, which is too far for most guests to swim back. Test the current before anyone goes in.
  cardId: ten-swimmers
  citation: Standard practice
