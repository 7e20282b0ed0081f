chart-datum: Cero hidrográfico. Nivel desde el que se miden las sondas y las alturas de lo que vela en la carta. En las cartas del Almirantazgo suele estar cerca de la bajamar astronómica más baja.
drying-height: Sonda negativa. Altura sobre el cero hidrográfico de un accidente que cubre y descubre con la marea. Aparece subrayada en la carta.
lowest-astronomical-tide: Bajamar astronómica más baja. Nivel mínimo que se prevé que alcance la marea con tiempo normal, en cualquier posición del Sol y de la Luna.
spring-tide: Marea viva. Marea de gran amplitud y corrientes fuertes, que llega uno o dos días después de la luna nueva y de la luna llena.
neap-tide: Marea muerta. Marea de poca amplitud y corrientes débiles, que llega poco después de los cuartos creciente y menguante.
tidal-stream: Corriente de marea. Movimiento horizontal del agua causado por la marea. Se describe por la dirección hacia la que va y por su velocidad.
set: Rumbo de la corriente. Dirección hacia la que va una corriente, general o de marea, en grados verdaderos.
leeway: Abatimiento. Ángulo entre la proa del buque y su trayectoria sobre el agua, debido al empuje lateral del viento.
dead-reckoning: Estima. Situación calculada con el rumbo y la distancia navegada desde la última situación observada, sin tener en cuenta la marea ni el abatimiento.
estimated-position: Situación estimada. Situación de estima corregida por abatimiento y por el efecto de la corriente, general o de marea.
running-fix: Situación por líneas de posición no simultáneas. Se obtiene con dos líneas tomadas a distinta hora, trasladando la primera según la derrota del buque.
cocked-hat: Triángulo de error. Pequeño triángulo que se forma cuando tres líneas de posición no se cortan en un punto. Si es grande, avisa de un error.
transit: Enfilación. Dos objetos fijos que figuran en la carta, vistos en línea. Da una línea de posición precisa y permite comprobar la aguja.
clearing-bearing: Demora de seguridad. Demora límite, fijada de antemano, a un objeto de la carta. Mientras se mantenga en su lado seguro, el buque pasa libre de un peligro.
variation: Declinación magnética. Ángulo entre el norte verdadero y el norte magnético en un lugar. Figura en la carta y cambia lentamente con el tiempo.
deviation: Desvío. Ángulo entre el norte magnético y el norte de aguja, causado por el magnetismo del propio buque. Cambia con el rumbo.
course-to-steer: Rumbo a gobernar. El que permite seguir la derrota prevista una vez compensados la corriente de marea, la corriente general y el abatimiento.
nautical-mile: Milla náutica. Unidad de distancia en la mar, igual a 1852 metros, casi exactamente un minuto de latitud.
rhumb-line: Loxodrómica. Línea que corta todos los meridianos con el mismo ángulo. En una carta Mercator es una recta.
great-circle: Círculo máximo. Círculo sobre la Tierra cuyo centro es el de la propia Tierra. Su arco, la ortodrómica, es la ruta más corta entre dos lugares.
passage-plan: 'Plan de viaje. Plan de la travesía de atraque a atraque, que se prepara y se sigue en cuatro fases: evaluación, planificación, ejecución y seguimiento.'
under-keel-clearance: Resguardo bajo la quilla. Profundidad de agua entre el punto más bajo del buque y el fondo.
air-draught: Calado aéreo. Altura desde la flotación hasta el punto más alto del buque, que determina si puede pasar bajo un puente o un cable.
parallel-indexing: Índices paralelos. Método para controlar la derrota con el radar, manteniendo el eco de un blanco fijo sobre una línea paralela a la derrota prevista.
notices-to-mariners: Avisos a los navegantes. Avisos oficiales semanales con las correcciones necesarias para mantener al día las cartas y las publicaciones náuticas.
ecdis: Sistema de información y visualización de cartas electrónicas (SIVCE). Equipo homologado que muestra cartas electrónicas oficiales con la situación del buque y puede sustituir a las de papel.
enc: Carta náutica electrónica. Carta vectorial oficial para ECDIS, cuyos elementos se pueden consultar y pueden activar alarmas.
safety-contour: Veril de seguridad. Isóbata que el navegante elige en el ECDIS para separar las aguas seguras de las peligrosas y activar alarmas.
gnss: Sistema mundial de navegación por satélite. Cualquier sistema de satélites que da la situación en todo el mundo, como GPS o Galileo.
arpa: Ayuda de punteo radar automática. Función del radar que sigue los blancos y calcula su rumbo, su velocidad y su punto de máxima aproximación.
index-error: Error de índice. Error del sextante cuando sus dos espejos no son paralelos con la alidada a cero. Se aplica a todas las lecturas.
colregs: Reglamento internacional para prevenir los abordajes (RIPA). Las reglas de rumbo y gobierno, luces, marcas y señales que cumplen todos los buques.
power-driven-vessel: Buque de propulsión mecánica. Todo buque movido por una máquina. Un velero lo es siempre que lo impulse su motor.
sailing-vessel: Buque de vela. Buque que navega a vela sin usar el motor, si lo tiene, para propulsarse.
underway: En navegación. Que no está fondeado, ni amarrado a tierra, ni varado. Un buque a la deriva sigue estando en navegación.
making-way: Con arrancada. Que se mueve respecto al agua, en vez de estar parado. Un buque puede estar en navegación sin arrancada.
not-under-command: Sin gobierno. Incapaz de maniobrar como exige el Reglamento por una circunstancia excepcional, como una avería de máquina o de timón, y por tanto de apartarse.
restricted-in-her-ability-to-manoeuvre: Con capacidad de maniobra restringida. Que no puede apartarse de la derrota de otro buque porque la naturaleza de su trabajo, como dragar o tender cables, limita sus maniobras.
constrained-by-her-draught: Restringido por su calado. Buque de propulsión mecánica que apenas puede apartarse de su derrota, por su calado en relación con la profundidad y la anchura de las aguas navegables.
engaged-in-fishing: Dedicado a la pesca. Que pesca con redes, líneas, artes de arrastre u otros aparejos que restringen su maniobrabilidad. La pesca al curricán no cuenta.
give-way-vessel: Buque que cede el paso. El que debe mantenerse apartado de la derrota de otro, maniobrando con antelación y de forma decidida.
stand-on-vessel: Buque que sigue a rumbo. El que al principio mantiene su rumbo y velocidad mientras el otro se aparta. Puede maniobrar y, en último extremo, debe hacerlo.
risk-of-collision: Riesgo de abordaje. Peligro de que dos buques choquen. Existe si la demora de un buque que se aproxima apenas varía, o en caso de duda.
close-quarters-situation: Situación de aproximación excesiva. Acercamiento tal que queda poco espacio o tiempo para evitar el abordaje. El Reglamento no fija ninguna distancia.
safe-speed: Velocidad de seguridad. La que permite al buque maniobrar bien para evitar un abordaje y pararse en una distancia adecuada a las condiciones.
look-out: Vigilancia. Atención continua, visual, auditiva y con todos los medios disponibles, para evaluar la situación y el riesgo de abordaje.
restricted-visibility: Visibilidad reducida. Toda condición en que la niebla, la bruma, la nieve, un fuerte aguacero, una tormenta de arena o algo análogo limita la distancia a la que se ve.
in-sight-of-one-another: A la vista uno del otro. Se dice de dos buques cuando uno puede observarse visualmente desde el otro. La detección por radar o AIS no cuenta.
overtaking: Alcance. Aproximarse a otro buque desde más de 22,5 grados a popa de su través, donde de noche solo se ve su luz de alcance.
head-on-situation: Situación de vuelta encontrada. Dos buques de propulsión mecánica navegan a rumbos opuestos o casi opuestos con riesgo de abordaje. Ambos deben caer a estribor.
crossing-situation: Situación de cruce. Dos buques de propulsión mecánica se cruzan con riesgo de abordaje. Cede el paso el que tiene al otro por su costado de estribor.
traffic-separation-scheme: Dispositivo de separación del tráfico. Medida de organización del tráfico que separa los flujos opuestos dando a cada uno su vía de sentido único.
inshore-traffic-zone: Zona de navegación costera. Área entre un dispositivo de separación del tráfico y la costa, que el tráfico de paso normalmente no debe usar.
not-impede: No estorbar. Maniobrar con antelación suficiente para dejar a otro buque espacio para pasar con seguridad, a ser posible antes de que haya riesgo de abordaje.
closest-point-of-approach: Punto de máxima aproximación. Distancia mínima que habrá entre dos buques si ambos mantienen su rumbo y velocidad actuales.
aspect: 'Aspecto. Orientación con la que ves a otro buque: la marcación de tu buque contada desde su proa.'
abaft-the-beam: A popa del través. En una dirección más a popa que la perpendicular a la línea proa-popa del buque.
masthead-light: Luz de tope. Luz blanca sobre el eje longitudinal, visible en un arco de 225 grados, desde la proa hasta 22,5 grados a popa del través de cada costado.
sidelight: Luz de costado. Luz verde a estribor o roja a babor, visible en un arco de 112,5 grados, desde la proa hasta más a popa del través.
sternlight: Luz de alcance. Luz blanca situada a popa, visible en un arco de 135 grados, 67,5 grados a cada banda desde la popa.
towing-light: Luz de remolque. Luz amarilla con el mismo arco que la de alcance, que exhibe por encima de esta el buque que remolca por la popa.
all-round-light: Luz todo horizonte. Luz visible sin interrupción en los 360 grados del horizonte.
anchor-light: Luz de fondeo. Luz blanca todo horizonte que exhibe un buque fondeado. Con 50 metros de eslora o más exhibe dos, la de proa más alta.
day-shape: Marca. Bola, cono, cilindro o marca bicónica de color negro que un buque exhibe de día para indicar a los demás lo que hace.
short-blast: Pitada corta. Sonido del pito de aproximadamente un segundo, usado en las señales de maniobra, de advertencia y de niebla.
prolonged-blast: Pitada larga. Sonido del pito de cuatro a seis segundos, usado con niebla, en recodos sin visibilidad y en las señales de adelantamiento.
fog-signal: Señal de niebla. Señal acústica que un buque emite a intervalos fijos en una zona de visibilidad reducida o cerca de ella, para indicar su presencia y lo que hace.
length-of-tow: Longitud del remolque. Distancia desde la popa del buque que remolca hasta el extremo de popa del remolque. Las luces y marcas cambian si supera los 200 metros.
composite-unit: Unidad compuesta. Un buque que empuja y el que lleva por la proa, unidos de forma tan rígida que cuentan como un solo buque de propulsión mecánica.
trawling: Pesca de arrastre. La que se hace remolcando una red u otro arte por el agua. Un arrastrero exhibe una luz verde todo horizonte sobre otra blanca.
iala: Organización internacional de ayudas a la navegación marítima (AISM). Su sistema de balizamiento divide el mundo en la región A y la región B.
lateral-mark: Marca lateral. Marca roja o verde a un lado de un canal. Al entrar en puerto, la roja queda a babor en la región A y a estribor en la región B.
cardinal-mark: Marca cardinal. Marca negra y amarilla llamada norte, este, sur u oeste. Las aguas seguras quedan en el lado que le da nombre.
isolated-danger-mark: Marca de peligro aislado. Marca negra con bandas rojas y dos esferas negras, colocada sobre un peligro pequeño rodeado de aguas navegables.
safe-water-mark: Marca de aguas navegables. Marca con franjas verticales rojas y blancas, rodeada de aguas navegables, a menudo al comienzo de un canal.
special-mark: Marca especial. Marca amarilla que señala una zona o un elemento especial, como un cable, una piscifactoría o una zona de esquí náutico.
preferred-channel-mark: Marca de canal principal. Marca lateral con una banda del otro color, colocada en la bifurcación de un canal para indicar la ruta principal.
emergency-wreck-buoy: Boya de emergencia de naufragio. Boya con franjas verticales azules y amarillas y luz alternativa azul y amarilla, colocada por poco tiempo sobre un naufragio reciente.
direction-of-buoyage: Sentido convencional del balizamiento. El que determina los lados de babor y estribor de un canal, normalmente el de un buque que viene de la mar.
topmark: Marca de tope. Figura sobre una boya o baliza, como un cono, un cilindro o una esfera, que la identifica de día.
occulting: De ocultaciones. Luz que se apaga a intervalos regulares y está más tiempo encendida que apagada.
isophase: Isofase. Luz con periodos iguales de luz y de oscuridad, indicada en la carta como Iso.
sector-light: Luz de sectores. Luz que muestra distintos colores en distintos arcos, para señalar un canal seguro y los peligros a sus lados.
leading-lights: Luces de enfilación. Dos luces, la posterior más alta, que se ven en línea cuando el buque está en la derrota segura.
nominal-range: Alcance nominal. Distancia a la que se ve una luz cuando la visibilidad meteorológica es de 10 millas náuticas. Es el que dan las cartas.
dipping-distance: Alcance geográfico. Distancia a la que una luz aparece o desaparece justo en el horizonte. Depende de la altura de la luz y de la elevación del observador.
racon: Baliza de radar que responde al impulso del radar de un buque y aparece en la pantalla como una letra Morse más allá de su posición.
officer-of-the-watch: Oficial de guardia. Oficial de puente encargado de la guardia de navegación, que representa al capitán y responde durante ella de la seguridad de la navegación.
standing-orders: Órdenes permanentes. Instrucciones escritas y permanentes del capitán sobre cómo se hacen las guardias a bordo, que todo oficial de guardia lee y firma.
night-orders: Órdenes nocturnas. Instrucciones escritas del capitán para una noche o un periodo concreto, que complementan las órdenes permanentes.
the-con: El mando de la maniobra. Control del rumbo y la velocidad del buque. Lo tiene una sola persona en cada momento y se entrega con palabras claras.
bridge-resource-management: Gestión de los recursos del puente. Buen uso de todas las personas, los equipos y la información del puente, para detectar el error de una persona antes de que cause daño.
situational-awareness: Conciencia situacional. Saber qué ocurre alrededor del buque, entender qué significa y prever qué ocurrirá después.
closed-loop-communication: Comunicación en bucle cerrado. Dar una orden, oírla repetida y confirmarla, para que ambas personas sepan que se ha entendido.
error-chain: Cadena de errores. Serie de pequeños errores o fallos que juntos llevan a un accidente. Romper un solo eslabón puede evitarlo.
authority-gradient: Gradiente de autoridad. Diferencia de poder entre superiores y subordinados de un equipo. Si es excesiva, los subordinados callan.
bnwas: Sistema de alarma para las guardias de navegación en el puente. Equipo que avisa a otras personas a bordo si quien está de guardia deja de responder.
ais: Sistema de identificación automática. Equipo de VHF que intercambia automáticamente identidad, situación, rumbo y velocidad con otros buques y estaciones de tierra.
vessel-traffic-service: Servicio de tráfico marítimo. Servicio en tierra que vigila los buques en un puerto o una zona de mucho tráfico y les da información, consejo o instrucciones.
pilot-card: Tablilla de practicaje. Resumen de las dimensiones, el calado, las máquinas y la maniobrabilidad del buque, que se entrega al práctico al embarcar.
non-follow-up: Gobierno sin seguimiento. Modo en que el timón se mueve mientras se acciona una palanca y se queda donde está al soltarla.
echo-sounder: Ecosonda. Instrumento que mide la profundidad por el tiempo que tarda un impulso sonoro en llegar al fondo y volver.
anchor-watch: Guardia de fondeo. La que se hace al ancla para controlar la situación del buque, el tiempo, el tráfico cercano y las luces y marcas propias.
isobar: Isobara. Línea de un mapa del tiempo que une puntos de igual presión. Cuanto más juntas están, más fuerte es el viento.
depression: Borrasca o depresión. Zona de bajas presiones que suele traer nubes, lluvia y vientos fuertes. En el hemisferio norte giran a su alrededor en sentido antihorario.
anticyclone: Anticiclón. Zona de altas presiones, normalmente con tiempo estable. En el hemisferio norte los vientos giran a su alrededor en sentido horario.
warm-front: Frente cálido. Límite en que el aire cálido avanza y asciende sobre aire más frío, con nubes cada vez más bajas, lluvia continua y peor visibilidad.
cold-front: Frente frío. Límite en que el aire frío se mete bajo aire más cálido, con lluvia intensa y turbonadas, y después claros y chubascos.
occluded-front: Frente ocluido. El que se forma cuando un frente frío alcanza a uno cálido y levanta el aire cálido de la superficie.
veering: Role a la derecha. Cambio de la dirección del viento en sentido horario, por ejemplo de suroeste a noroeste.
backing: Role a la izquierda. Cambio de la dirección del viento en sentido antihorario, por ejemplo de oeste a suroeste.
buys-ballots-law: Ley de Buys Ballot. De espaldas al viento, la baja presión queda a tu izquierda en el hemisferio norte y a tu derecha en el hemisferio sur.
dew-point: Punto de rocío. Temperatura a la que debe enfriarse el aire para saturarse, de modo que empiecen a formarse niebla, nubes o rocío.
advection-fog: Niebla de advección. La que se forma cuando aire cálido y húmedo pasa sobre un mar más frío. Puede durar días, incluso con viento fresquito.
radiation-fog: Niebla de radiación. La que se forma sobre tierra en noches despejadas y en calma, al enfriarse el suelo. Puede extenderse a ríos y aguas costeras.
katabatic-wind: Viento catabático. Viento de aire frío y denso que baja por una ladera, a menudo de noche, y puede caer de repente sobre un fondeadero.
sea-breeze: Brisa marina o virazón. Viento diurno que sopla de la mar hacia tierra, porque la tierra se calienta más deprisa que el agua.
squall: Turbonada. Aumento brusco y fuerte del viento que dura al menos un minuto, a menudo con lluvia intensa y cambio de dirección.
beaufort-scale: Escala de Beaufort. Escala de la fuerza del viento, de 0, calma, a 12, temporal huracanado, que puede estimarse por el aspecto de la mar.
apparent-wind: Viento aparente. El que se siente en un buque en movimiento, suma del viento real y del que crea su propio avance.
fetch: Distancia de mar abierta sobre la que ha soplado el viento. Cuanto mayor es, más grandes son las olas.
swell: Mar de fondo. Olas largas y regulares levantadas por un viento que sopló en otro lugar o en un momento anterior.
tropical-revolving-storm: Ciclón tropical. Sistema intenso de bajas presiones que se forma sobre mares tropicales cálidos. Los más fuertes se llaman huracanes, tifones o ciclones.
dangerous-semicircle: 'Semicírculo peligroso. Mitad de un ciclón tropical donde los vientos son más fuertes y empujan al buque hacia su trayectoria: la derecha en el hemisferio norte.'
synoptic-chart: Mapa sinóptico. Mapa del tiempo que muestra isobaras, sistemas de presión y frentes de una zona amplia en un momento dado.
displacement: Desplazamiento. Peso total del buque con todo lo que lleva, igual al peso del agua que desaloja.
deadweight: 'Peso muerto. Peso que lleva el buque, como combustible, agua, provisiones y personas: su desplazamiento menos su peso en rosca.'
lightship: Peso en rosca. Peso del buque completo y vacío, sin combustible, agua, provisiones, tripulación ni invitados.
draught: Calado. Distancia vertical desde la flotación hasta la parte más baja de la quilla.
freeboard: Francobordo. Distancia vertical desde la flotación hasta el borde de la cubierta estanca principal, medida en el centro del buque.
reserve-buoyancy: Reserva de flotabilidad. Volumen de los espacios estancos por encima de la flotación, que mantiene el buque a flote cuando se añade peso o entra agua.
trim: Asiento. Diferencia entre los calados de proa y de popa. Un buque que cala más a popa está apopado.
centre-of-gravity: Centro de gravedad. Punto, llamado G, en el que todo el peso del buque actúa verticalmente hacia abajo.
centre-of-buoyancy: Centro de carena. Centro del volumen sumergido del casco, llamado B, en el que el empuje actúa verticalmente hacia arriba.
metacentre: Metacentro. Punto, llamado M, donde la vertical del empuje corta el plano de crujía cuando el buque escora un ángulo pequeño.
metacentric-height: Altura metacéntrica. Distancia, llamada GM, desde el centro de gravedad hacia arriba hasta el metacentro. Mide la estabilidad a pequeños ángulos de escora.
righting-lever: Brazo adrizante. Distancia horizontal, llamada GZ, entre las verticales del peso y del empuje en un buque escorado. Lo hace volver a adrizarse.
free-surface-effect: Efecto de superficie libre. Pérdida de estabilidad causada por el líquido que se desplaza en un tanque o espacio parcialmente lleno cuando el buque escora.
heel: Escora por causa externa. Inclinación lateral debida a una fuerza exterior, como el viento, las olas o un giro cerrado.
list: Escora permanente. Inclinación constante a una banda, causada por pesos a bordo situados fuera de crujía.
angle-of-loll: Ángulo de escora por inestabilidad. Ángulo en el que queda en equilibrio un buque con estabilidad inicial negativa. Puede caer de golpe al mismo ángulo en la otra banda.
stiff-vessel: Buque duro. El de gran altura metacéntrica, que se adriza deprisa y tiene un balance corto y brusco.
tender-vessel: Buque blando. El de poca altura metacéntrica, que escora con facilidad y tiene un balance largo y lento.
angle-of-vanishing-stability: Ángulo de estabilidad nula. Ángulo de escora en el que el brazo adrizante se anula. Más allá, el buque zozobra.
downflooding: Inundación descendente. Entrada de agua en el casco por una abertura que no puede cerrarse de forma estanca a la intemperie, cuando el buque escora hasta sumergirla.
watertight: Estanco al agua. Que impide el paso del agua en ambos sentidos, incluso bajo la presión de un compartimento inundado.
weathertight: Estanco a la intemperie. Que no deja entrar lluvia, rociones ni olas en ningún estado de la mar, pero no está hecho para permanecer sumergido.
broaching: Atravesarse a la mar. Quedar de repente y sin control de través a las olas mientras se navega con mar gruesa de popa.
length-overall: Eslora total. Longitud máxima del buque, del punto más a proa al punto más a popa.
gross-tonnage: Arqueo bruto. Medida del volumen cerrado total del buque, no de su peso. Determina qué normas se le aplican.
load-line: Línea de carga. Marca en el costado que indica el calado máximo al que se puede cargar legalmente el buque.
bulkhead: Mamparo. Pared vertical en el interior del buque. Lo divide en compartimentos, lo refuerza y puede contener el agua o el fuego.
collision-bulkhead: Mamparo de colisión. Mamparo estanco y resistente más cercano a la proa, que limita la inundación si esta sufre daños.
sheer: Arrufo de cubierta. Curvatura ascendente de la cubierta desde el centro del buque hacia la proa y la popa.
camber: Brusca. Curvatura de la cubierta, que baja desde crujía hacia cada costado para que escurra el agua.
hogging: Quebranto. Flexión del casco en la que el centro sube y los extremos bajan, como con la cresta de una ola en el centro del buque.
sagging: Arrufo. Flexión del casco en la que el centro baja y los extremos suben, como con el seno de una ola en el centro del buque.
racking: Deformación transversal. Distorsión lateral de la sección del casco causada por el balance. La resisten los mamparos y las cartelas entre cuadernas y baos.
panting: Movimiento hacia dentro y hacia fuera del forro del casco cerca de la proa, causado por los cambios de presión del agua cuando el buque cabecea.
pounding: Pantocazo. Fuerte golpe de la parte de proa del fondo contra la mar cuando el buque cabecea.
bilge: Sentina. Parte más baja del interior del casco, donde se acumulan el agua y el aceite de las fugas.
seacock: Grifo de fondo. Válvula instalada donde una tubería atraviesa el casco, para poder cerrar el paso al agua de mar.
freeing-port: Porta de desagüe. Abertura en la amurada que permite evacuar deprisa por la borda el agua embarcada en cubierta.
galvanic-corrosion: Corrosión galvánica. Desgaste del menos noble de dos metales distintos cuando están en contacto eléctrico en agua de mar.
sacrificial-anode: Ánodo de sacrificio. Bloque de cinc, aluminio o magnesio que se instala para que se corroa en lugar del casco, los ejes y las hélices.
safe-working-load: Carga de trabajo segura. Carga máxima para la que está certificado un equipo de izado en uso normal.
pivot-point: Punto de giro. Punto alrededor del cual parece girar el buque. Está a proa cuando va avante y a popa cuando va atrás.
transverse-thrust: Empuje lateral de la hélice. El que produce hacia un costado al girar. Dando atrás, una hélice dextrógira de paso fijo hace caer la popa a babor.
turning-circle: Curva de evolución. Trayectoria que sigue el buque cuando se mete el timón a una banda y se mantiene ahí.
steerage-way: Velocidad de gobierno. Arrancada suficiente para que el timón controle el rumbo del buque.
windage: Superficie expuesta al viento. Área del buque por encima del agua sobre la que puede empujar el viento.
squat: Asiento dinámico. Hundimiento y cambio de asiento de un buque que navega en aguas someras. Crece aproximadamente con el cuadrado de la velocidad.
bank-effect: Efecto de orilla. Tendencia, al navegar cerca de una orilla, a que la proa sea repelida y la popa atraída.
interaction: Interacción. Repulsión y atracción entre buques que pasan muy cerca, causadas por la presión del agua alrededor de sus cascos.
scope: Relación de fondeo. Longitud de cadena filada en comparación con la profundidad.
shackle-of-cable: Grillete de cadena. Largo normalizado de cadena del ancla, igual a 15 brazas, unos 27,5 metros.
catenary: Catenaria. Curva que forma al colgar la cadena del ancla o el cabo de remolque. Amortigua los estrechonazos y mantiene horizontal el tiro sobre el ancla.
windlass: Molinete. Maquinilla de la cubierta de proa que arría y vira el ancla y su cadena.
brought-up: Que ha hecho cabeza. Se dice del buque que queda sujeto por el ancla, ya agarrada, después de que la cadena se haya tensado y aflojado.
dragging-anchor: Garrear. Salirse de la posición porque el ancla resbala por el fondo en vez de agarrar.
swinging-circle: Círculo de borneo. Área que puede barrer un buque fondeado. Su radio es la longitud de cadena filada más la eslora.
spring-line: Esprín. Amarra tendida a lo largo del costado, que impide que el buque se mueva avante o atrás en el atraque.
mediterranean-moor: Atraque de punta o a la mediterránea. Con la popa al muelle y la proa sujeta por anclas o por una línea de muerto.
snap-back: Latigazo. Retroceso violento de un cabo que falta bajo tensión. Puede matar a quien esté en su trayectoria.
bight: Seno. Bucle o curva floja de un cabo. Nunca te pongas dentro de uno, porque puede tensarse sin aviso.
pilot-ladder: Escala de práctico. Escala de cabo con peldaños rígidos y separadores, construida y guarnida según normas internacionales para que el práctico embarque con seguridad.
tender: Embarcación auxiliar. Bote que un yate lleva o remolca, usado para trasladar personas y provisiones y para deportes acuáticos.
kill-cord: Cordón de hombre al agua. Une al patrón con un interruptor que para el motor si sale despedido de los mandos.
personal-watercraft: Moto náutica. Embarcación pequeña propulsada por chorro de agua, en la que el piloto va sentado o de pie encima, no dentro.
rib: Semirrígida. Embarcación abierta y rápida, con casco rígido y flotadores hinchables en los costados.
davit: Pescante. Grúa o brazo que saca un bote o una balsa salvavidas por el costado para arriarlo e izarlo.
painter: Boza. Cabo hecho firme a la proa de un bote, o a una balsa salvavidas, para amarrarlo o remolcarlo.
lee: Sotavento o socaire. Lado abrigado de un buque o de tierra, opuesto al viento. Un yate da socaire para proteger a un bote que está al costado.
towing-bridle: Pie de gallo de remolque. Cabo de dos ramales que reparte la carga entre dos puntos resistentes y ayuda a que el remolque vaya derecho.
passerelle: Pasarela de un yate, que suele tenderse de la popa al muelle cuando está atracado de popa.
passenger: Pasajero. Toda persona a bordo salvo el capitán, quienes trabajan en las actividades del buque y los niños menores de un año.
decompression-illness: Enfermedad descompresiva. Lesión causada por burbujas de gas que se forman en el cuerpo de un buceador durante el ascenso o después. Requiere oxígeno y consejo médico urgente.
thermal-runaway: Fuga térmica. Autocalentamiento incontrolado de una batería de iones de litio, que libera gas tóxico e inflamable y puede causar un incendio o una explosión.
solas: Convenio internacional para la seguridad de la vida humana en el mar, que fija normas mínimas de construcción, equipo y explotación de los buques.
yacht-code: Norma de seguridad del Red Ensign Group para grandes yates comerciales, aceptada como equivalente a los convenios redactados para buques mercantes.
life-saving-appliances: Dispositivos de salvamento. Equipo para salvar vidas cuando alguien cae al agua o se abandona el buque, como chalecos, aros y balsas salvavidas.
muster-list: Cuadro de obligaciones o cuadro orgánico. Aviso que indica las señales de alarma y dice a cada tripulante adónde ir y qué hacer en una emergencia.
muster-station: Puesto de reunión. Lugar donde tripulación e invitados se reúnen, y se hace el recuento, cuando suena la alarma de emergencia.
general-emergency-alarm: Alarma general de emergencia. Siete o más pitadas cortas seguidas de una larga, con el pito y los timbres de alarma, que llaman a todos a los puestos de reunión.
liferaft: Balsa salvavidas. Embarcación de supervivencia inflable, con toldo y paquete de emergencia, que mantiene a las personas fuera del agua tras abandonar el buque.
hydrostatic-release-unit: Zafa hidrostática. Dispositivo que libera automáticamente una balsa o radiobaliza por la presión del agua, antes de que el buque, al hundirse, la lleve a más de cuatro metros.
weak-link: Enlace débil. Pieza que sujeta la boza de la balsa lo suficiente para inflarla y luego se rompe, para que el buque no la arrastre al hundirse.
immersion-suit: Traje de inmersión. Traje impermeable que cubre todo el cuerpo salvo la cara y retrasa la pérdida de calor en agua fría.
rescue-boat: Bote de rescate. Bote listo para una puesta a flote rápida, para recoger a personas del agua y reunir las balsas salvavidas.
cold-shock: Choque por agua fría. Jadeo, respiración acelerada y sobrecarga del corazón en los primeros minutos tras entrar en agua fría.
hypothermia: Hipotermia. Descenso peligroso de la temperatura central del cuerpo por debajo de 35 °C, que causa confusión y puede ser mortal.
risk-assessment: Evaluación de riesgos. Examen cuidadoso de qué puede causar daño en una tarea, con qué probabilidad y gravedad, y cómo controlarlo.
permit-to-work: Permiso de trabajo. Documento firmado y de validez limitada que confirma que se han tomado las precauciones antes de empezar un trabajo peligroso.
toolbox-talk: Charla de seguridad. Breve reunión justo antes de un trabajo, para que todos los participantes entiendan la tarea, sus peligros y su propio papel.
enclosed-space: Espacio cerrado. Espacio con aberturas limitadas y mala ventilación, no pensado para trabajar de forma continua. Su atmósfera puede matar.
coswp: Código de prácticas de trabajo seguras para marinos mercantes. Guía oficial del Reino Unido sobre seguridad y salud a bordo.
fire-tetrahedron: 'Tetraedro del fuego. Las cuatro cosas que necesita un fuego: combustible, calor, oxígeno y reacción química en cadena. Si se elimina cualquiera, se apaga.'
flashpoint: Punto de inflamación. Temperatura mínima a la que un líquido desprende vapor suficiente para inflamarse brevemente al acercarle una llama.
boundary-cooling: Enfriamiento perimetral. Rociar con agua el exterior de las cubiertas y los mamparos que rodean un incendio, para que el calor no pase a los espacios contiguos.
fire-damper: Válvula de mariposa contraincendios. Compuerta de un conducto de ventilación que se cierra para cortar el aire e impedir que se propaguen el humo y las llamas.
fire-main: Colector contraincendios. Red de tuberías que lleva agua de mar a presión desde las bombas contraincendios hasta las bocas repartidas por el buque.
fire-control-plan: Plano de lucha contra incendios. Plano de cada cubierta con las divisiones contraincendios, la detección, los equipos de extinción, los mandos de ventilación y las vías de evacuación.
breathing-apparatus: Equipo de respiración autónomo. Máscara y botella de aire comprimido que permiten a una persona formada trabajar con humo o en una atmósfera peligrosa.
eebd: Aparato respiratorio de evacuación de emergencia (AREE). Capucha con al menos diez minutos de aire, solo para escapar y nunca para combatir incendios ni entrar en un espacio.
international-shore-connection: Conexión internacional a tierra. Brida normalizada que permite bombear agua al colector contraincendios desde tierra o desde otro buque.
quick-closing-valve: Válvula de cierre rápido. Válvula de un tanque de combustible que puede cerrarse desde fuera del espacio, para cortar el combustible en un incendio.
williamson-turn: 'Maniobra de Williamson o de Boutakow. Giro de hombre al agua: todo el timón a una banda y, a 60 grados del rumbo, todo a la contraria, para volver por la derrota original.'
scharnow-turn: 'Maniobra de Scharnow. Giro para volver a la derrota en busca de alguien que cayó hace tiempo: todo el timón a una banda y, a 240 grados del rumbo, todo a la contraria.'
blackout: Caída de planta. Pérdida total del suministro eléctrico principal, que puede parar también la propulsión, el gobierno y los equipos de navegación.
salvage: Salvamento marítimo. Auxilio voluntario que libra a un buque o unos bienes de un peligro en la mar, y por el que quien lo presta puede reclamar un premio.
marpol: Convenio internacional para prevenir la contaminación por los buques. Sus seis anexos tratan de hidrocarburos, líquidos nocivos, sustancias en bultos, aguas sucias, basuras y atmósfera.
special-area: Zona especial. Zona marítima donde el MARPOL impone límites más estrictos a las descargas, por su ecología, sus aguas o su tráfico.
emission-control-area: Zona de control de las emisiones. Zona marítima con límites más estrictos de azufre, partículas u óxidos de nitrógeno en los gases de escape del buque.
nearest-land: Tierra más próxima. Línea de base desde la que se mide el mar territorial de un Estado. Las distancias de descarga del MARPOL se cuentan desde ella, no siempre desde la orilla.
oil-record-book: Libro registro de hidrocarburos. Registro oficial de las operaciones del buque con hidrocarburos, como la toma de combustible, la eliminación de fangos y la descarga de aguas de sentina.
oily-water-separator: Separador de aguas oleosas. Equipo que extrae los hidrocarburos del agua de sentina, para que ninguna descarga contenga más de 15 partes por millón.
sopep: Plan de emergencia de a bordo en caso de contaminación por hidrocarburos. Plan aprobado que indica a la tripulación cómo controlar y notificar un derrame.
bunkering: Toma de combustible. Embarque de combustible o aceite lubricante, siguiendo una lista de comprobación que previene derrames e incendios.
garbage-record-book: Libro registro de basuras. Registro oficial de cada descarga, entrega en tierra, incineración o pérdida accidental de basuras del buque.
sewage: Aguas sucias o negras. Las de inodoros, urinarios y espacios médicos, y cualquier otra agua mezclada con ellas. El anexo IV del MARPOL regula su descarga.
grey-water: Aguas grises. Las de duchas, lavabos, lavanderías y cocinas. El MARPOL no las regula, pero las normas locales a menudo sí.
ballast-water: Agua de lastre. La que se embarca para controlar el asiento, el calado o la estabilidad. Puede llevar especies dañinas de un mar a otro.
imo: Organización Marítima Internacional (OMI). Organismo de las Naciones Unidas que elabora los convenios sobre seguridad, protección y contaminación en la mar.
mca: Agencia marítima y de guardacostas del Reino Unido. Autoridad que hace cumplir las normas de seguridad marítima, titula a la gente de mar y dirige el servicio de guardacostas.
maib: Organismo del Reino Unido que investiga los accidentes marítimos para mejorar la seguridad, no para determinar culpas.
flag-state: Estado de abanderamiento. País en el que está registrado el buque, cuyas leyes rigen a bordo y que expide sus certificados.
port-state-control: Supervisión por el Estado rector del puerto. Inspección de buques extranjeros en los puertos de un país, para comprobar que cumplen los convenios internacionales. Los inseguros pueden ser detenidos.
classification-society: Sociedad de clasificación. Organización independiente que fija reglas técnicas para cascos y máquinas e inspecciona los buques conforme a ellas.
merchant-shipping-notice: Aviso del Reino Unido que da el detalle técnico de una norma. Es de obligado cumplimiento cuando la norma remite a él.
marine-guidance-note: Aviso del Reino Unido con consejos y recomendaciones sobre seguridad, prevención de la contaminación y cómo cumplir la ley.
ism-code: Código internacional de gestión de la seguridad (Código IGS), que exige a la compañía un sistema documentado para operar con seguridad y prevenir la contaminación.
safety-management-system: Sistema de gestión de la seguridad. Políticas y procedimientos documentados de una compañía para operar sus buques con seguridad, afrontar emergencias y aprender de los incidentes.
designated-person-ashore: Persona designada en tierra. La que enlaza a la tripulación con la alta dirección de la compañía y supervisa la seguridad y la prevención de la contaminación en cada buque.
document-of-compliance: Documento de cumplimiento. Certificado que acredita que una compañía cumple el Código IGS (ISM). Cada uno de sus buques lleva una copia.
non-conformity: Incumplimiento o no conformidad. Situación en la que hay pruebas objetivas de que no se ha cumplido un requisito del sistema de gestión de la seguridad.
near-miss: Cuasiaccidente. Suceso que pudo causar lesiones, daños o contaminación, pero no lo hizo. Se notifica para que otros aprendan.
mlc: Convenio sobre el trabajo marítimo, 2006, que fija los derechos mínimos de la gente de mar en empleo, descanso, alojamiento, salud y bienestar.
seafarer-employment-agreement: Acuerdo de empleo de la gente de mar. Contrato escrito entre el marino y el armador, que abarca salario, vacaciones, preaviso y repatriación.
hours-of-rest: Horas de descanso. Tiempo libre de servicio. El mínimo habitual es de 10 horas en cualquier periodo de 24 horas y de 77 horas en cualquier periodo de siete días.
stcw: Convenio internacional sobre normas de formación, titulación y guardia, que fija las cualificaciones y las normas de guardia de la gente de mar.
isps-code: Código internacional para la protección de los buques y de las instalaciones portuarias (Código PBIP), que fija tres niveles de protección y exige planes y oficiales de protección.
official-log-book: Diario oficial. Registro legal que exige el Estado de abanderamiento, con ejercicios, inspecciones, cambios de tripulación, accidentes, nacimientos y defunciones, entre otros.
gmdss: Sistema mundial de socorro y seguridad marítimos (SMSSM). Medios de radio y satélite para dar la alarma y recibir información de seguridad en cualquier lugar de la mar.
sea-area-a1: Zona marítima A1. La que está dentro de la cobertura de al menos una estación costera de VHF con escucha continua de alertas de llamada selectiva digital (DSC).
digital-selective-calling: Llamada selectiva digital (LSD). Sistema de radio que envía una breve alerta o llamada digital, con la identidad del buque, a una estación o a todas.
mmsi: Identidad del servicio móvil marítimo. Número de nueve cifras que identifica a un buque o una estación costera en DSC y AIS.
mayday: Señal hablada de socorro, que se usa cuando un buque o una persona corre peligro grave e inminente y necesita auxilio inmediato.
mayday-relay: Retransmisión de socorro. Mensaje de socorro que una estación envía en nombre de otro buque u otra persona en peligro.
pan-pan: Señal hablada de urgencia, para un mensaje muy urgente sobre la seguridad de un buque o una persona que aún no es un caso de socorro.
securite: Señal hablada de seguridad, que precede a un aviso náutico o meteorológico importante.
seelonce-mayday: Orden hablada que impone silencio de radio en un canal mientras se cursa tráfico de socorro.
epirb: Radiobaliza de localización de siniestros (RLS). Baliza flotante que envía por satélite, en 406 MHz, una alerta de socorro y la identidad del buque.
sart: Respondedor de búsqueda y salvamento. Dispositivo que guía a los rescatadores hasta los supervivientes mostrando una línea de doce puntos en un radar de banda X.
navtex: Sistema que recibe automáticamente, en forma de texto, radioavisos náuticos y pronósticos meteorológicos en aguas costeras, en inglés en 518 kHz.
maritime-safety-information: Información sobre seguridad marítima. Radioavisos náuticos y meteorológicos, pronósticos y otros mensajes urgentes de seguridad que se difunden a los buques.
smcp: Frases normalizadas para las comunicaciones marítimas. Frases sencillas y fijas de la OMI, en inglés, para hablar con claridad entre buques, con tierra y a bordo.
simplex: Símplex. Comunicación por radio en una sola frecuencia, de modo que dos estaciones deben turnarse para hablar.
international-code-of-signals: Código Internacional de Señales. Sistema de letras y números, transmitidos por banderas, luz, sonido o radio, que significan lo mismo en todos los idiomas.
flag-hoist: Izada. Una o más banderas de señales izadas juntas en una misma driza, que se leen de arriba abajo.
answering-pennant: Gallardete característico o de inteligencia. De franjas rojas y blancas, se iza a media driza al ver una señal y a tope al entenderla.
substitute: Repetidor. Bandera triangular que repite otra anterior de la misma izada, de modo que baste un solo juego de banderas.
ensign: Pabellón. Bandera que indica la nacionalidad del buque, normalmente izada a popa o cerca de ella.
courtesy-flag: Bandera de cortesía. Bandera marítima del país que se visita, izada a estribor del palo en señal de respeto.
morse-code: Código Morse. Forma de transmitir letras y números con puntos y rayas, mediante luz o sonido.
rocket-parachute-flare: Cohete con paracaídas. Cohete de socorro que sube al menos 300 metros y suelta una bengala roja, que arde al menos 40 segundos.
hand-flare: Bengala de mano. Bengala roja de socorro que se sostiene en la mano, arde al menos un minuto e indica tu posición exacta a los rescatadores.
iamsar: Manual internacional de los servicios aeronáuticos y marítimos de búsqueda y salvamento. El volumen III se lleva a bordo y orienta a los buques que prestan o necesitan auxilio.
rescue-coordination-centre: Centro coordinador de salvamento. Centro en tierra que organiza y dirige las operaciones de búsqueda y salvamento en su región.
on-scene-coordinator: Coordinador en el lugar del siniestro. Persona, a menudo el capitán de un buque, designada para coordinar las unidades que buscan en la zona.
search-datum: Dátum de búsqueda. Posición más probable de las personas o la embarcación buscadas, teniendo en cuenta la deriva. En él se basan las configuraciones de búsqueda.
expanding-square-search: Búsqueda en cuadrado expansivo. La que hace un solo buque partiendo del dátum y alejándose en una espiral cuadrada de tramos cada vez más largos.
sector-search: Búsqueda por sectores. Búsqueda en una zona pequeña por tramos que cruzan el dátum como los radios de una rueda, con todos los giros de 120 grados a estribor.
hi-line: Cabo guía. Cabo ligero y lastrado que se arría desde un helicóptero para que la tripulación guíe el cable de izado. Nunca debe hacerse firme.
