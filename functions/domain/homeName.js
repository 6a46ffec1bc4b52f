/** Names a home as in "Apt 4B, 218 Alder Street". */
export const formatHomeName = ({ label, addressLine }) => [label, addressLine].filter(Boolean).join(', ');
